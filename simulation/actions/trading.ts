import assert from 'node:assert/strict';
import type { PosFileReport } from '@naira/contract';
import { MINUTE_MS, dateOf, dayOf, midnightOf } from '../model/calendar.ts';
import { naira } from '../model/customer.ts';
import { type Household, note } from '../world.ts';

const SETTLEMENT_TIME_MS = 30 * MINUTE_MS;

export async function linkTerminal(
  { bank, staff, residents: [owner] }: Household,
  number: number,
): Promise<void> {
  const terminalId = `2A${String(number).padStart(6, '0')}`;
  const { id } = await owner.api('POST /v1/pos/terminals', {
    body: { terminalId, serial: `SN${terminalId}`, label: 'Till' },
  });
  await staff('POST /ops/v1/pos/terminals/:id/decision', {
    params: { id },
    body: { approve: true, note: 'Seen' },
  });
  owner.terminal = { id: terminalId, reportedUntil: bank.today - 1 };
}

/** One acquirer's file for every terminal's unreported days, and sometimes the same file again. */
export async function importTakings(homes: Household[]): Promise<void> {
  const lines = homes.flatMap(reportTakings);
  const [home] = homes;
  if (!home || lines.length === 0) return;

  const form = new FormData();
  form.set('file', new Blob([['Terminal ID,Date,Gross,Charges', ...lines].join('\n')]), 'acquirer.csv');
  for (let uploads = home.random.between(1, 2); uploads > 0; uploads--) {
    const report: PosFileReport = await home.staff('POST /ops/v1/pos/settlement-files', {
      query: { dryRun: false },
      form,
    });
    assert.equal(report.problems[0]?.message, undefined);
  }
}

function reportTakings({ world, bank, random, residents: [owner] }: Household): string[] {
  const { terminal } = owner;
  const lines = [];
  while (terminal && terminal.reportedUntil < bank.today) {
    const day = ++terminal.reportedUntil;
    if (random.chance(0.6)) continue;
    const grossKobo = random.between(1, naira(60_000));
    const chargesKobo = Math.floor(grossKobo / 200);
    const lastClosedDay = Math.max(day, dayOf(bank.nowMs - SETTLEMENT_TIME_MS));
    owner.settlements.push({
      dueMs: midnightOf(lastClosedDay + 1) + SETTLEMENT_TIME_MS,
      netKobo: grossKobo - chargesKobo,
    });
    lines.push(
      [terminal.id, dateOf(day), ...[grossKobo, chargesKobo].map((kobo) => (kobo / 100).toFixed(2))].join(),
    );
    note(world, 'POS settlement');
  }
  return lines;
}
