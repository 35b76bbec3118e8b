import type { Proposed } from '@naira/contract';
import type { TestStaff } from './sandbox-driver.ts';

/** Decides the request that a route has just answered with. */
export function secondApproval(
  approver: Pick<TestStaff, 'api'>,
  { approvalId }: Proposed,
  approve = true,
): Promise<unknown> {
  return approver.api('POST /ops/v1/approvals/:id/decision', {
    params: { id: approvalId ?? '' },
    body: { approve, note: 'Checked' },
  });
}
