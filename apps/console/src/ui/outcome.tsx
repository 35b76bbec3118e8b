import { notifications } from '@mantine/notifications';
import type { Proposed } from '@naira/contract';

/** Says that a change is done, unless the server's answer shows that it waits for a second person. */
export function showOutcome(done: string, answer?: unknown): void {
  if (!(answer as Partial<Proposed> | undefined)?.approvalId)
    return void notifications.show({ message: done });
  notifications.show({
    color: 'var(--gold)',
    title: 'Sent for second approval',
    message: 'Nothing changes until a colleague approves it under Approvals.',
  });
}
