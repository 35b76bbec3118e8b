import { sql } from 'kysely';
import type { Db } from '../platform/database/tables.ts';

/**
 * Adds successful transfers, one a millisecond up to `endsAt`, far quicker than paying would. Each is one kobo, with
 * its entry, so the books stay sound. Their narrations run from "Invoice 0" to "Invoice 99" and round again.
 */
export async function seedHistory(db: Db, userId: string, count: number, endsAt: Date): Promise<void> {
  await sql`
    with made as (
      insert into transactions (
        id, user_id, type, category, direction, amount_kobo, charges, status, reference, verification_code,
        counterparty, narration, timeline, created_at
      )
      select (lpad(to_hex(ms), 12, '0') || '7' || left(md5(random()::text), 19))::uuid, ${userId}::uuid, 'transfer', 'bank', 'out', 1,
        '[]', 'successful', gen_random_uuid(), upper(left(md5(random()::text), 16)),
        '{"name": "TUNDE BAKARE", "bankCode": "011", "bankName": "First Bank", "accountNumber": "8031234567"}',
        'Invoice ' || ms % 100, '[]', to_timestamp(ms / 1000.0)
      from generate_series(${endsAt.getTime() - count + 1}::bigint, ${endsAt.getTime()}::bigint) ms
      returning id, user_id, created_at
    ), posted as (
      insert into entries (user_id, transaction_id, kind, source, destination, amount_kobo, created_at)
      select user_id, id, 'amount', 'wallet', 'provider_float', 1, created_at from made
    )
    update wallets set balance_kobo = balance_kobo - ${count} where user_id = ${userId}`.execute(db);
}
