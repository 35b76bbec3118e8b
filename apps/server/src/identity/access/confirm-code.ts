import { type CodeAnswer, Refusal } from '@naira/contract';
import { CODE_ATTEMPTS, CODE_LIFETIME_MS, later } from '@naira/rules';
import type { Context } from '../../platform/context.ts';
import { type Work, transact } from '../../platform/work.ts';
import type { ChallengeRow } from './schema.ts';

/** Counts one attempt, exactly. A right code stays good for the steps that follow, until `useUpCode`. */
export async function confirmCode(
  context: Context,
  { challengeId, code }: CodeAnswer,
  expected: Partial<Pick<ChallengeRow, 'purpose' | 'userId'>> = {},
): Promise<ChallengeRow> {
  const result = await transact(context, async ({ db, now }) => {
    const challenge = await db
      .selectFrom('challenges')
      .selectAll()
      .where((where) => where.and({ id: challengeId, ...expected }))
      .forUpdate()
      .executeTakeFirstOrThrow(startAgain);
    requireFresh(challenge, now);

    const isRight = context.keys.matches(codeText(challenge.id, code), challenge.codeHash);
    const wrongCodes = challenge.wrongCodes + 1;
    await db
      .updateTable('challenges')
      .set(isRight ? { confirmedAt: challenge.confirmedAt ?? now } : { wrongCodes })
      .where('id', '=', challenge.id)
      .execute();
    return isRight ? challenge : wrongCode(CODE_ATTEMPTS - wrongCodes);
  });
  if (result instanceof Refusal) throw result;
  return result;
}

export function requireFresh({ wrongCodes, confirmedAt, sentAt }: ChallengeRow, now: Date): void {
  if (wrongCodes >= CODE_ATTEMPTS) throw wrongCode(0);
  if (later(confirmedAt ?? sentAt, CODE_LIFETIME_MS) <= now) {
    throw new Refusal('code_expired', 'That code has expired. Ask for a new one.', { field: 'code' });
  }
}

/** In the transaction that does what the code allows, so that it is allowed once. */
export async function useUpCode({ db }: Work, { id }: ChallengeRow): Promise<void> {
  await db.deleteFrom('challenges').where('id', '=', id).returning('id').executeTakeFirstOrThrow(startAgain);
}

export function detailsOf<Details>({ keys }: Context, challenge: ChallengeRow): Details {
  return JSON.parse(keys.open(challenge.sealedDetails)) as Details;
}

export function codeText(challengeId: string, code: string): string {
  return `code:${challengeId}:${code}`;
}

export function startAgain(): Refusal {
  return new Refusal('code_expired', 'That code was already used, or has expired. Go back and start again.');
}

function wrongCode(attemptsLeft: number): Refusal {
  if (attemptsLeft === 0)
    return new Refusal('code_expired', 'Too many wrong codes. Ask for a new one.', { field: 'code' });
  const message = `Wrong code. ${attemptsLeft} ${attemptsLeft === 1 ? 'try' : 'tries'} left.`;
  return new Refusal('wrong_code', message, { field: 'code', attemptsLeft });
}
