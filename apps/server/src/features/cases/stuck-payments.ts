import type { BodyOf, ResponseOf } from '@naira/contract';
import { formatNaira } from '@naira/rules';
import { checkWithProvider } from '../../checkout/requery.ts';
import { applyReport } from '../../checkout/resolve.ts';
import type { Books } from '../../ledger/books.ts';
import { propose } from '../../operations/approvals.ts';
import type { CaseRow } from '../../operations/schema.ts';
import { logStaffActionAlone } from '../../operations/staff-log.ts';
import type { Context } from '../../platform/context.ts';
import type { StaffMember } from '../../platform/http/route.ts';
import type { Outcome } from '../../providers/payments-provider.ts';
import { caseDecision, paymentOf, readOpenCase } from './case-decisions.ts';

const UNANSWERED = ['stuck_payment', 'disputed_success'] as const;
const UNPAID: Outcome = {
  status: 'failed',
  message: 'Our team confirmed that this payment did not go through.',
};

async function settle(books: Books, item: CaseRow, { paid }: { paid: boolean }): Promise<void> {
  await applyReport(
    books,
    await paymentOf(books.db, item),
    'staff',
    paid ? { status: 'successful' } : UNPAID,
  );
}

export const settleStuck = caseDecision('stuck_payment', settle);
export const settleDisputed = caseDecision('disputed_success', settle);

export async function checkNow(
  context: Context,
  staff: StaffMember,
  caseId: string,
): Promise<ResponseOf<'POST /ops/v1/cases/:id/check'>> {
  const item = await readOpenCase(context.db, caseId, UNANSWERED);
  await logStaffActionAlone(context, staff, {
    action: 'Checked a payment with the provider',
    userId: item.userId,
    subject: item.subject,
  });
  const { status, nextCheckAt } = await checkWithProvider(context, await paymentOf(context.db, item));
  return { status, isSettled: nextCheckAt === null };
}

export async function proposeSettlement(
  context: Context,
  staff: StaffMember,
  caseId: string,
  { paid, reason }: BodyOf<'POST /ops/v1/cases/:id/settlement'>,
): Promise<string | null> {
  const item = await readOpenCase(context.db, caseId, UNANSWERED);
  const { userId, type, amountKobo } = await paymentOf(context.db, item);
  const verdict = paid ? 'paid' : 'unpaid, with a full refund';
  return propose(context, staff, item.kind === 'stuck_payment' ? settleStuck : settleDisputed, {
    userId,
    subject: item.subject,
    summary: `Settle a ${type} of ${formatNaira(amountKobo)} as ${verdict}`,
    reason,
    payload: { caseId, outcome: `Settled as ${verdict}`, choice: { paid } },
  });
}
