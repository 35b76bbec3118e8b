import { type BodyOf, type QueryOf, Refusal } from '@naira/contract';
import { CAC_KIND_WORDS, formatNairaShort, parseRegistrationNumber, cacFilingName } from '@naira/rules';
import { readCustomer } from '../../identity/customers.ts';
import type { Books } from '../../ledger/books.ts';
import { withBooks } from '../../ledger/locking.ts';
import { creditWallet } from '../../ledger/movements.ts';
import { type Notice, notify } from '../../operations/notify.ts';
import { logStaffAction } from '../../operations/staff-log.ts';
import type { Context } from '../../platform/context.ts';
import { storeFile } from '../../platform/files/file-store.ts';
import type { StaffMember } from '../../platform/http/route.ts';
import { refuseField } from '../../platform/refuse-field.ts';
import type { Certificate } from './certificate.ts';
import { CAC_COUNTERPARTY, moved, readFiling, saveFiling } from './filing-rows.ts';
import type { FilingRow } from './schema.ts';

type Decision = BodyOf<'POST /ops/v1/cac/filings/:id/decision'>;
type Approval = QueryOf<'POST /ops/v1/cac/filings/:id/approval'> & { certificate: Certificate };

interface Outcome {
  filing: FilingRow;
  /** For the staff log. */
  action: string;
  notice: Pick<Notice, 'title' | 'text'>;
}

/** Reads the filing again under its owner's lock, so that two members of staff cannot both decide it. */
export async function actOnFiling(
  context: Context,
  { staff, id, reason }: { staff: StaffMember; id: string; reason: string },
  act: (books: Books, filing: FilingRow) => Promise<Outcome> | Outcome,
): Promise<void> {
  const { userId } = await readFiling(context.db, { id });
  await withBooks(context, [userId], async (books) => {
    const { filing, action, notice } = await act(books, await readFiling(books.db, { id }));
    await saveFiling(books, filing);
    logStaffAction(books, staff, { action, userId, subject: id, reason });
    const channels: Notice['channels'] = filing.status === 'in_review' ? [] : ['sms', 'email'];
    notify(books, { userId, link: `/cac/${id}`, channels, ...notice });
  });
}

export function decide(books: Books, before: FilingRow, { status, note }: Decision): Outcome {
  const filing = moved(books, before, status, note.trim());
  const yourFiling = `Your CAC filing for ${cacFilingName(filing)}`;
  switch (status) {
    case 'in_review':
      return {
        filing,
        action: 'Started the review of a CAC filing',
        notice: { title: 'CAC filing in review', text: `${yourFiling} is in review. ${note}` },
      };
    case 'query':
      return {
        filing,
        action: 'Queried a CAC filing',
        notice: {
          title: 'CAC filing needs a change',
          text: `${yourFiling} needs a change, which is free to make in Naira Wallet: ${note}`,
        },
      };
    case 'rejected':
      return {
        filing: { ...filing, refundTransactionId: refund(books, filing) },
        action: 'Rejected a CAC filing',
        notice: {
          title: 'CAC filing rejected',
          text: `${yourFiling} was rejected, with a refund of ${formatNairaShort(filing.refundKobo)}. ${note}`,
        },
      };
  }
}

function refund(books: Books, filing: FilingRow): string | null {
  if (filing.refundKobo === 0) return null;
  return creditWallet(books, 'cac_fees', {
    userId: filing.userId,
    type: 'refund',
    category: 'cac',
    amountKobo: filing.refundKobo,
    counterparty: CAC_COUNTERPARTY,
    narration: `${cacFilingName(filing)} was rejected`,
    subjectId: filing.id,
  }).id;
}

/** Approving again corrects it, so that a wrong certificate, perhaps someone else's, need not stay. */
export async function approve(books: Books, before: FilingRow, approval: Approval): Promise<Outcome> {
  const { context, db } = books;
  const { userId, kind, proposedNames } = before;
  const isCorrection = before.status === 'approved';
  const filing = isCorrection ? before : moved(books, before, 'approved', null);
  if ((await readCustomer(db, userId)).deletedAt)
    throw new Refusal('conflict', 'This customer has deleted their account.');

  const registrationNumber = parseRegistrationNumber(approval.registrationNumber, kind);
  if (!registrationNumber) {
    const message = `Enter the number on the certificate, such as ${CAC_KIND_WORDS[kind].numberPrefix} 1234567.`;
    refuseField('registrationNumber', message);
  }
  const registeredName = proposedNames[(approval.nameChoice ?? 1) - 1] ?? null;

  if (before.certificateId) await db.deleteFrom('files').where('id', '=', before.certificateId).execute();
  const file = { userId, purpose: 'cac_certificate', ...approval.certificate };
  const certificateId = await storeFile(context, file, db);
  return {
    filing: { ...filing, registeredName, registrationNumber, certificateId },
    action: isCorrection ? 'Replaced a CAC certificate' : 'Approved a CAC filing',
    notice: {
      title: isCorrection ? 'CAC certificate replaced' : 'Your business is registered',
      text: `${registeredName} is registered as ${registrationNumber}. Download the certificate in Naira Wallet.`,
    },
  };
}
