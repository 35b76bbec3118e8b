import { MINUTE_MS, SECOND_MS, later } from '@naira/rules';
import { sql } from 'kysely';
import { type Context, oncePerContext } from '../platform/context.ts';
import { claimDue, earliestDue } from '../platform/database/claim-due.ts';
import { anyOf } from '../platform/database/tables.ts';
import type { Job } from '../platform/due-work.ts';
import { transact } from '../platform/work.ts';
import { sendInTurn } from './channel-lanes.ts';
import { type Contact, messagesFor } from './outbox-messages.ts';
import { type StaffQueue, queueChanged } from './queues.ts';
import type { OutboxRow } from './schema.ts';

const RETRY_DELAYS_MS = [5 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS];
const CLAIM = { table: 'outbox', column: 'nextAttemptAt', most: 1000, leaseMs: 5 * MINUTE_MS } as const;
const REQUEUE_DELAY_MS = 30 * SECOND_MS;
const PROGRESS = {
  key: 'id',
  columns: ['channels', 'unsent', 'attempts', 'nextAttemptAt', 'failure'],
} as const;

const SEND_MESSAGES = 'send messages';

/** A notice is written already leased to the node that made it, which saves claiming it and reading it back. */
export const FIRST_ATTEMPT_LEASE_MS = MINUTE_MS;
const MOST_IN_HAND = 20_000;
const noticesInHand = oncePerContext((): OutboxRow[] => []);

/** One that this node cannot take, or dies holding, is claimed from the table when its lease ends. */
export function sendSoon(context: Context, notice: OutboxRow): void {
  const inHand = noticesInHand(context);
  if (inHand.length < MOST_IN_HAND) inHand.push(notice);
  context.dueWork.wake(SEND_MESSAGES);
}

export const failedMessagesQueue: StaffQueue = {
  name: 'failed-messages',
  waiting: (db) => db.selectFrom('outbox').select('id').where('failure', 'is not', null),
};

export const sendMessages: Job<Context> = {
  name: SEND_MESSAGES,
  gatherMs: 100,
  dueSince: (context) => earliestDue(context, CLAIM),
  async run(context) {
    const now = context.clock.now();
    const inHand = noticesInHand(context).splice(0, CLAIM.most);
    const stillLeased = inHand.filter(({ nextAttemptAt }) => nextAttemptAt !== null && nextAttemptAt > now);
    const notices = [...stillLeased, ...(await claimDue(context, CLAIM))];
    if (notices.length === 0) return inHand.length;

    await context.dueWork.waitBriefly(SEND_MESSAGES, sendAll(context, notices));
    return notices.length;
  },
};

async function sendAll(context: Context, notices: OutboxRow[]): Promise<void> {
  const contacts = await contactsOf(context, notices);
  const progress = await Promise.all(
    notices.map((notice) => attempt(context, notice, contacts.get(notice.userId ?? ''))),
  );
  await transact(context, (work) => {
    progress.forEach((row) => work.atCommit.update('outbox', PROGRESS, row));
    if (progress.some((row) => row.failure)) queueChanged(work, failedMessagesQueue.name);
  });
}

async function contactsOf({ db }: Context, notices: OutboxRow[]): Promise<Map<string, Contact>> {
  const userIds = notices.flatMap((notice) => notice.userId ?? []);
  const users = await db
    .selectFrom('users')
    .select(['id', 'phone', 'email'])
    .select(
      sql<string[]>`array(
        select push_token from sessions where user_id = users.id and push_token is not null and expires_at > now()
      )`.as('pushTokens'),
    )
    .where('id', '=', anyOf(userIds))
    .execute();
  return new Map(users.map((user) => [user.id, user]));
}

/** Only the channels that failed are tried again. */
async function attempt(
  context: Context,
  notice: OutboxRow,
  contact: Contact | undefined,
): Promise<Partial<OutboxRow>> {
  const messages = messagesFor(context, notice, notice.unsent, contact);
  const results = await Promise.allSettled(messages.map((message) => sendInTurn(context, message)));
  const isSent = results.map((result) => result.status === 'fulfilled' && result.value);
  const missed = messages.filter((_, index) => !isSent[index]);
  const unsent = [...new Set(missed.map(({ channel }) => channel))];
  const rejection = results.findLast((result) => result.status === 'rejected');

  // The record must not claim a push that had no phone to go to.
  const channels = notice.channels.filter((channel) => channel !== 'push' || contact?.pushTokens?.length);
  const progress = { id: notice.id, channels, unsent, attempts: notice.attempts + 1 };
  const delayMs = RETRY_DELAYS_MS[notice.attempts];
  if (unsent.length === 0) return progress;
  // Waiting in vain for a turn uses up no attempt.
  if (!rejection)
    return {
      ...progress,
      attempts: notice.attempts,
      nextAttemptAt: later(context.clock.now(), REQUEUE_DELAY_MS),
    };
  if (delayMs !== undefined) return { ...progress, nextAttemptAt: later(context.clock.now(), delayMs) };
  const failure = describeFailure(notice, rejection.reason);
  context.log.error({ noticeId: notice.id, channels: unsent, failure }, 'A message could not be sent');
  return { ...progress, failure };
}

function describeFailure(notice: OutboxRow, error: unknown): string {
  const text = error instanceof Error ? error.message : String(error);
  // A provider's complaint may quote the message, and staff and the log both read it.
  return notice.isSecret ? text.replace(/\S*\d\S*/g, '•••') : text;
}
