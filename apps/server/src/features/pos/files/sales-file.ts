import type { PosSale, PosSaleStatus } from '@naira/contract';
import { type Kobo, cardLast4, parseRrn } from '@naira/rules';
import { type Cell, textOf, unreadable } from './cells.ts';
import { CHARGE_NAMES, CURRENCY_COLUMN, TERMINAL_COLUMN } from './columns.ts';
import type { FileRow, Layout } from './read-table.ts';

export type SaleLine = FileRow & Omit<PosSale, 'id'>;

const STATUSES: [RegExp, PosSaleStatus][] = [
  [/^(00 ?-? ?)?(transaction )?(approved|success(ful)?|completed?|paid|ok)$|^00?$/, 'approved'],
  // Any response code but 00 is a refusal, except the few that approve with conditions.
  [
    /^(transaction )?(declined|failed|rejected|unsuccessful|not approved|timed? ?out)\b|^(?!0?8|10|11|16)\d\d?$/,
    'declined',
  ],
  [/^(reversed|reversal|void(ed)?|cancell?ed)$/, 'reversed'],
];

type Amounts = Pick<PosSale, 'amountKobo' | 'chargeKobo'>;

/** A copy that leaves out the charge does not contradict one that gives it. */
export function saleDiffers(one: Amounts, other: Amounts): boolean {
  return (
    one.amountKobo !== other.amountKobo ||
    (one.chargeKobo ?? other.chargeKobo) !== (other.chargeKobo ?? one.chargeKobo)
  );
}

export const salesLayout: Layout<'rrn' | 'time' | 'amount' | 'charge' | 'card' | 'status', SaleLine> = {
  columns: {
    terminalId: TERMINAL_COLUMN,
    rrn: {
      label: 'RRN',
      names: [/^(rrn|retrievalref(erence)?)(no|number)?$/, /^(transaction|txn)?ref(erence)?(no|number)?$/],
    },
    date: {
      label: 'Date Time',
      names: [
        /^(transaction|trans|txn|tran|sale|local)?(date(and)?time|timestamp)$|^soldat$/,
        /^(transaction|trans|txn|tran|sale|local)?date$/,
      ],
    },
    time: { label: 'Time', names: [/^(transaction|trans|txn|tran|sale|local)?time$/], isOptional: true },
    amount: {
      label: 'Amount',
      names: [/^(transaction|trans|txn|tran|sales?|gross)?(amount|amt|value)$|^gross$/],
    },
    charge: { label: 'Charge', names: CHARGE_NAMES, isOptional: true },
    card: { label: 'Card', names: [/^(masked)?(card|pan|cardpan)(no|number)?$/], isOptional: true },
    status: {
      label: 'Status',
      names: [/^(transaction|txn)?(status|result)$/, /^response(message|description)?$/, /^resp(onse)?code$/],
    },
    currency: CURRENCY_COLUMN,
  },
  amountFields: ['amount', 'charge'],
  readRow({ cell, amount, moment }) {
    const status = readStatus(cell('status'));
    const unsigned = (name: string, written: Cell): Kobo => {
      const value = amount(name, written);
      return value < 0 && status !== 'reversed'
        ? unreadable(name, written, 'is negative')
        : (Math.abs(value) as Kobo);
    };
    const { date, at } = moment(cell('date'), cell('time'));
    return {
      date,
      rrn:
        parseRrn(textOf(cell('rrn'))) ??
        unreadable('RRN', cell('rrn'), 'is not whole. In a spreadsheet, format the column as text'),
      soldAt: at.toISOString(),
      amountKobo: unsigned('Amount', cell('amount')),
      chargeKobo: textOf(cell('charge')) ? unsigned('Charge', cell('charge')) : null,
      cardLast4: cardLast4(textOf(cell('card'))),
      status,
    };
  },
  keyOf: (row) => `${row.terminalId} ${row.date} ${row.rrn} ${row.status}`,
  differs: saleDiffers,
};

function readStatus(cell: Cell): PosSaleStatus {
  const text = textOf(cell).toLowerCase().replace(/[.!]$/, '');
  return (
    STATUSES.find(([words]) => words.test(text))?.[1] ??
    unreadable('Status', cell, 'is not approved, declined or reversed')
  );
}
