import { Refusal } from '@naira/contract';
import { DAY_MS } from '@naira/rules';
import { openCase } from '../../operations/cases.ts';
import { spendAttempt } from '../../platform/attempts.ts';
import type { Db } from '../../platform/database/tables.ts';
import { cleanPhoto } from '../../platform/files/clean-photo.ts';
import { storeFile } from '../../platform/files/file-store.ts';
import { DONE, route } from '../../platform/http/route.ts';
import { newId } from '../../platform/ids.ts';
import { transact } from '../../platform/work.ts';
import { detailsOf, requireFresh, startAgain, useUpCode } from '../access/confirm-code.ts';
import { sendCode } from '../access/send-code.ts';
import { findByPhone } from '../customers.ts';
import { identityHashes } from '../kyc/verify-customer.ts';
import { hashPassword } from '../passwords.ts';
import { readTyped } from '../read-typed.ts';
import { securityAlert } from '../security-alert.ts';
import { accountToRecover } from './resets.ts';
import type { IdentityReviewRow } from './schema.ts';

const REVIEWS = { what: 'identity reviews', most: 5, windowMs: DAY_MS };

type Request = Pick<IdentityReviewRow, 'newPhone' | 'passwordHash' | 'idNumberMatches'>;

export const requestReviewRoutes = [
  route('POST /v1/auth/identity-review', async (context, { body, address }) => {
    const { id: userId, phone, identityHash } = await accountToRecover(context.db, body.phone);
    const reachedAt = body.newPhone ? readTyped('phone', body.newPhone, 'newPhone') : phone;
    const newPhone = reachedAt === phone ? null : reachedAt;
    if (newPhone) await requireUnusedPhone(context.db, newPhone);
    const hashes = body.idNumber
      ? identityHashes(context.keys, readTyped('idNumber', body.idNumber))
      : undefined;
    const request: Request = {
      newPhone,
      idNumberMatches: hashes && identityHash ? hashes.includes(identityHash) : null,
      passwordHash: await hashPassword(readTyped('password', body.newPassword, 'newPassword')),
    };
    return sendCode(context, address, { purpose: 'identity_review', userId, phone: reachedAt }, request);
  }),

  route('POST /v1/auth/identity-review/:challengeId/selfie', async (context, { params, file }) => {
    const challenge = await context.db
      .selectFrom('challenges')
      .selectAll()
      .where((where) => where.and({ id: params.challengeId, purpose: 'identity_review' }))
      .where('confirmedAt', 'is not', null)
      .executeTakeFirstOrThrow(startAgain);
    requireFresh(challenge, context.clock.now());
    const { userId } = challenge;
    const bytes = await cleanPhoto(file.bytes);
    await spendAttempt(context, REVIEWS, challenge.phone);

    return transact(context, async (work) => {
      await useUpCode(work, challenge);
      const id = newId(work.now);
      const selfieId = await storeFile(
        context,
        { userId, purpose: 'selfie', contentType: 'image/jpeg', bytes },
        work.db,
      );
      await work.db
        .insertInto('identityReviews')
        .values({ ...detailsOf<Request>(context, challenge), id, userId, selfieId, createdAt: work.now })
        .execute();
      await openCase(work, {
        kind: 'recovery',
        subject: id,
        userId,
        summary: 'Someone who cannot sign in asks for an identity review.',
      });
      securityAlert(
        work,
        userId,
        'Identity review',
        'Someone asked our staff to restore access to your account.',
      );
      return DONE;
    });
  }),
];

export async function requireUnusedPhone(db: Db, phone: string): Promise<void> {
  if (await findByPhone(db, phone)) {
    throw new Refusal('conflict', 'The new number belongs to another account.', { field: 'newPhone' });
  }
}
