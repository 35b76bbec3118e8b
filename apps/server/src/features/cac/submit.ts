import { isDeepStrictEqual } from 'node:util';
import { type BodyOf, type CacDetails, Refusal } from '@naira/contract';
import {
  CAC_LIMITS,
  type CacTerms,
  cacTerms,
  formatNairaShort,
  isSameBusinessName,
  cacFilingName,
} from '@naira/rules';
import type { PaymentDraft, PaymentKind } from '../../checkout/payment.ts';
import type { Books } from '../../ledger/books.ts';
import { withBooks } from '../../ledger/locking.ts';
import type { Context } from '../../platform/context.ts';
import { newId } from '../../platform/ids.ts';
import { checkDetails, documentIdsOf } from './check-details.ts';
import { CAC_COUNTERPARTY, moved, readFiling, readOpenFilings, saveFiling } from './filing-rows.ts';
import type { FilingRow } from './schema.ts';

type Submission = Omit<BodyOf<'POST /v1/cac/filings'>, 'reference' | 'pin'>;

export const cacFee: PaymentKind<Submission> = {
  name: 'cac_fee',
  fingerprint: ({ kind, proposedNames, natureOfBusiness, address, persons }) => [
    kind,
    proposedNames,
    natureOfBusiness,
    address,
    persons.map(({ name }) => name),
    documentIdsOf(persons),
  ],
  async plan({ db }, userId, submission) {
    const details = await checkDetails(db, userId, submission);
    return { draft: (books) => draftFiling(books, userId, { ...submission, ...details }) };
  },
};

async function draftFiling(books: Books, userId: string, submission: Submission): Promise<PaymentDraft> {
  const { kind, proposedNames, natureOfBusiness, address, persons } = submission;
  const [name = ''] = proposedNames;
  const terms = agreeTerms(books, submission);
  await requireRoomFor(books, userId, name);

  const id = newId(books.now);
  return {
    flow: { to: 'cac_fees' },
    transaction: {
      type: 'cac_fee',
      amountKobo: terms.feeKobo,
      counterparty: CAC_COUNTERPARTY,
      narration: name,
      subjectId: id,
    },
    onRecorded: (fee) =>
      saveFiling(books, {
        id,
        userId,
        kind,
        proposedNames,
        natureOfBusiness,
        address,
        persons,
        ...terms,
        status: 'submitted',
        timeline: [{ status: 'submitted', at: books.now.toISOString(), note: null }],
        registeredName: null,
        registrationNumber: null,
        certificateId: null,
        feeTransactionId: fee.id,
        refundTransactionId: null,
        createdAt: books.now,
      }),
  };
}

function agreeTerms({ context }: Books, { kind, expectedFeeKobo, expectedRefundKobo }: Submission): CacTerms {
  const terms = cacTerms(kind, context.config.current());
  const { feeKobo, refundKobo } = terms;
  if ((expectedFeeKobo ?? feeKobo) === feeKobo && (expectedRefundKobo ?? refundKobo) === refundKobo)
    return terms;
  const message = `The fee is now ${formatNairaShort(feeKobo)}, of which a rejection refunds ${formatNairaShort(refundKobo)}. Check and confirm again.`;
  throw new Refusal('fee_changed', message, { feeKobo });
}

/** A draft can outlive its payment, and must not be paid for again under a new reference. */
async function requireRoomFor({ db }: Books, userId: string, name: string): Promise<void> {
  const open = await readOpenFilings(db, userId);
  if (open.some((filing) => isSameBusinessName(cacFilingName(filing), name)))
    throw new Refusal('conflict', `You have already paid to register ${name}. Follow it under Business.`);
  if (open.length >= CAC_LIMITS.openFilings)
    throw new Refusal('limit_exceeded', `You can have ${CAC_LIMITS.openFilings} filings open at once.`);
}

/** Free, and safe to repeat after a lost reply. */
export async function resubmit(
  context: Context,
  key: { id: string; userId: string },
  typed: CacDetails,
): Promise<FilingRow> {
  await readFiling(context.db, key);
  const details = await checkDetails(context.db, key.userId, typed);
  return withBooks(context, [key.userId], async (books) => {
    const filing = await readFiling(books.db, key);
    const edited = { ...filing, ...details };
    if (filing.status === 'submitted' && isDeepStrictEqual(edited, filing)) return filing;
    const resubmitted = moved(books, edited, 'submitted', null);
    await saveFiling(books, resubmitted);
    return resubmitted;
  });
}
