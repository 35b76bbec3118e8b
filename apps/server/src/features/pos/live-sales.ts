import { randomInt } from 'node:crypto';
import { type PosSaleEvent, Refusal } from '@naira/contract';
import {
  HOUR_MS,
  type Kobo,
  cardLast4,
  decimalNaira,
  koboFromDecimal,
  lagosDay,
  later,
  naira,
  parseRrn,
  parseTerminalId,
  shareRoundedDown,
} from '@naira/rules';
import type { Context } from '../../platform/context.ts';
import { newId, randomDigits } from '../../platform/ids.ts';
import { STAFF } from '../../platform/live.ts';
import { refuseField } from '../../platform/refuse-field.ts';
import { transact } from '../../platform/work.ts';
import { saleDiffers } from './files/sales-file.ts';
import type { TerminalRow } from './schema.ts';
import { EARLIEST_DAY, POS } from './terminal-rows.ts';

const CLOCK_DRIFT_MS = HOUR_MS;
const SANDBOX_CHARGE_BPS = 50;

/** A sale on a terminal that nobody has linked yet is kept for its first holder, as the sender will not repeat it. */
export function receiveSale(context: Context, event: PosSaleEvent): Promise<void> {
  const soldAt = new Date(event.sold_at);
  const date = lagosDay(soldAt);
  if (date < EARLIEST_DAY || soldAt > later(context.clock.now(), CLOCK_DRIFT_MS))
    refuse('sold_at', 'the time of a sale already made');
  const key = {
    terminalId: parseTerminalId(event.terminal_id) ?? refuse('terminal_id', 'letters and digits'),
    rrn: parseRrn(event.rrn) ?? refuse('rrn', 'letters and digits'),
    date,
    status: event.status,
  };
  const amounts = {
    amountKobo: koboFromDecimal(event.amount) ?? refuse('amount', 'decimal naira'),
    chargeKobo:
      event.charge === undefined
        ? null
        : (koboFromDecimal(event.charge) ?? refuse('charge', 'decimal naira')),
  };

  return transact(context, async (work) => {
    const stored = await work.db
      .insertInto('posSales')
      .values({ ...key, ...amounts, id: newId(soldAt), soldAt, cardLast4: cardLast4(event.card ?? '') })
      // The acquirer has now vouched for it, so voiding a file that also listed it must not remove it.
      .onConflict((conflict) =>
        conflict.columns(['terminalId', 'date', 'rrn', 'status']).doUpdateSet({ importId: null }),
      )
      .returning(['amountKobo', 'chargeKobo'])
      .executeTakeFirstOrThrow();
    if (saleDiffers(stored, amounts))
      throw new Refusal('conflict', `Sale ${key.rrn} is already recorded with other amounts.`);

    const holders = await work.db
      .selectFrom('posTerminals')
      .select('userId')
      .where('terminalId', '=', key.terminalId)
      .where('lastDay', '>=', date)
      .execute();
    for (const audience of [STAFF, ...holders.map(({ userId }) => userId)]) work.changed(audience, [POS]);
  });
}

export function makeSandboxSale(
  context: Context,
  link: TerminalRow,
  amountKobo: Kobo = naira(50 * randomInt(10, 500)),
): Promise<void> {
  if (link.status !== 'active') throw new Refusal('conflict', 'Only a linked terminal can make a sale.');
  return receiveSale(context, {
    terminal_id: link.terminalId,
    rrn: randomDigits(12),
    sold_at: context.clock.now().toISOString(),
    amount: decimalNaira(amountKobo),
    charge: decimalNaira(shareRoundedDown(amountKobo, SANDBOX_CHARGE_BPS)),
    currency: 'NGN',
    card: randomDigits(4),
    status: 'approved',
  });
}

function refuse(field: keyof PosSaleEvent, wanted: string): never {
  refuseField(field, `${field} must be ${wanted}.`);
}
