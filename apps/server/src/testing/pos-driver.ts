import type { PosSaleEvent, PosTerminal } from '@naira/contract';
import { createClient } from '@naira/contract/client';
import writeXlsx, { type SheetData } from 'write-excel-file/node';
import { signWebhook } from '../platform/http/webhook-signature.ts';
import { randomDigits } from '../platform/ids.ts';
import { TEST_SECRETS, type TestCustomer, type TestStaff } from './sandbox-driver.ts';

export function requestTerminal(
  owner: TestCustomer,
  terminalId = `2A${randomDigits(6)}`,
): Promise<PosTerminal> {
  return owner.api('POST /v1/pos/terminals', {
    body: { terminalId, serial: `SN${terminalId}`, label: 'Front till' },
  });
}

export async function linkTerminal(
  owner: TestCustomer,
  staff: TestStaff,
  terminalId?: string,
): Promise<PosTerminal> {
  const { id } = await requestTerminal(owner, terminalId);
  return staff.api('POST /ops/v1/pos/terminals/:id/decision', {
    params: { id },
    body: { approve: true, note: 'Seen' },
  });
}

export function sendSale(
  url: string,
  sale: Pick<PosSaleEvent, 'terminal_id' | 'sold_at'> & Partial<PosSaleEvent>,
  secret = TEST_SECRETS.POS_WEBHOOK_SECRET,
): Promise<unknown> {
  const body: PosSaleEvent = {
    rrn: randomDigits(12),
    amount: 5000,
    currency: 'NGN',
    status: 'approved',
    ...sale,
  };
  const headers = { 'x-webhook-signature': signWebhook(secret, JSON.stringify(body)) };
  return createClient({ baseUrl: url, headers })('POST /webhooks/pos', { body });
}

export function workbookOf(rows: (string | number | Date | null)[][]): Promise<Buffer> {
  return writeXlsx(rows as SheetData, { dateFormat: 'dd/mm/yyyy hh:mm' }).toBuffer();
}
