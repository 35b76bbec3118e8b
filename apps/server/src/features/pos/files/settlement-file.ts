import { type Kobo, ZERO_KOBO, formatNaira, kobo, subtractKobo, sumKobo } from '@naira/rules';
import { Unreadable, refuseFile, textOf, unreadable } from './cells.ts';
import { CHARGE_NAMES, CURRENCY_COLUMN, TERMINAL_COLUMN } from './columns.ts';
import type { FileRow, Layout, RowReader } from './read-table.ts';

export interface SettlementLine extends FileRow {
  grossKobo: Kobo;
  chargesKobo: Kobo;
  netKobo: Kobo;
}

type Field = 'gross' | 'charges' | 'net' | 'vat' | 'levy' | 'rrn';

export const settlementLayout: Layout<Field, SettlementLine> = {
  columns: {
    terminalId: TERMINAL_COLUMN,
    date: {
      label: 'Date',
      names: [
        /^(trading|business|transaction|trans|txn|tran|sales?)(date|day)$/,
        /^(date|day)$/,
        /^(settlement|settle|settled|value|batch)(date|day)$|^dateofsettlement$/,
      ],
    },
    gross: {
      label: 'Gross',
      names: [
        /^(total)?gross(amount|amt|value|sales|volume|total|settlement)?$/,
        /^(total|transaction|txn|sales)?(amount|amt|value|sales)$/,
      ],
    },
    charges: { label: 'Charges', names: CHARGE_NAMES },
    net: {
      label: 'Net',
      names: [
        /^(total)?net(settlement|settled)?(amount|amt|value|payable|payout)?$/,
        /^(settlement|settled)amount$|^amount(settled|payable|due)$/,
      ],
      isOptional: true,
    },
    vat: { label: 'VAT', names: [/^(vat|tax)(amount|on\w+|75%)?$/], isOptional: true },
    levy: { label: 'Stamp duty', names: [/^(stampduty|emtl|levy)(amount)?$/], isOptional: true },
    rrn: { label: 'RRN', names: [/^rrn$/], isOptional: true },
    currency: CURRENCY_COLUMN,
  },
  amountFields: ['gross', 'charges', 'net'],
  readRow(reader) {
    if (textOf(reader.cell('rrn')))
      refuseFile('This file lists single sales, with an RRN each. Upload it as a sales file.');
    const { date } = reader.moment(reader.cell('date'));
    const grossKobo = reader.amount('Gross', reader.cell('gross'));
    const chargesKobo = readCharges(reader, grossKobo);
    const netKobo = subtractKobo(grossKobo, chargesKobo);
    if (netKobo < 0)
      throw new Unreadable(
        `The net is negative: ${formatNaira(grossKobo)} gross less ${formatNaira(chargesKobo)} charges.`,
      );
    return { date, grossKobo, chargesKobo, netKobo };
  },
  keyOf: (row) => `${row.terminalId} ${row.date}`,
  differs: (one, other) => one.grossKobo !== other.grossKobo || one.chargesKobo !== other.chargesKobo,
  checkTotal({ cell, amount }, runs) {
    if (!textOf(cell('gross'))) return;
    const sums = runs.map((rows) => sumKobo(rows.map((row) => row.grossKobo)));
    if (!sums.includes(amount('The total', cell('gross'), Number.MAX_SAFE_INTEGER))) {
      unreadable(
        'The total',
        cell('gross'),
        `is not the ${formatNaira(sums[0] ?? ZERO_KOBO)} that the rows add up to. Check that none is missing`,
      );
    }
  },
};

/** Charges written as negatives, and taxes that may or may not be inside them, are read only as a Net column proves. */
function readCharges({ cell, amount }: RowReader<Field>, grossKobo: Kobo): Kobo {
  const optional = (name: string, field: Field): Kobo | undefined =>
    textOf(cell(field)) ? amount(name, cell(field)) : undefined;
  const netKobo = optional('Net', 'net');
  const written =
    netKobo === grossKobo
      ? (optional('Charges', 'charges') ?? ZERO_KOBO)
      : amount('Charges', cell('charges'));
  const [vat = 0, levy = 0] = [optional('VAT', 'vat'), optional('Stamp duty', 'levy')].map((tax) =>
    Math.abs(tax ?? 0),
  );
  if (netKobo === undefined) {
    if (written < 0)
      unreadable('Charges', cell('charges'), 'is negative, and no Net column shows what that means');
    if (vat + levy > 0)
      throw new Unreadable('No Net column shows whether the charges include the VAT or stamp duty.');
    return written;
  }
  const chargesKobo = kobo(grossKobo - netKobo);
  if (![0, vat, levy, vat + levy].includes(chargesKobo - Math.abs(written))) {
    unreadable(
      'Net',
      cell('net'),
      `is not the gross less the charges, which is ${formatNaira(kobo(grossKobo - Math.abs(written)))}`,
    );
  }
  return chargesKobo;
}
