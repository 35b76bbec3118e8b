import type { Transaction, TransactionSummary } from '@naira/contract';
import { totalCharges } from '@naira/rules';
import type { Keys } from '../platform/keys.ts';
import type { Delivery } from '../providers/payments-provider.ts';
import type { TransactionRow } from './schema.ts';

/** For the customer who owns it: tokens and PINs included. */
export function presentTransaction(keys: Keys, row: TransactionRow): Transaction {
  return present(row, row.sealedDelivery ? (JSON.parse(keys.open(row.sealedDelivery)) as Delivery) : {});
}

/** For staff, who never see a token or an exam PIN. */
export function presentWithoutSecrets(row: TransactionRow): Transaction {
  return present(row, {});
}

export function summariseTransaction(row: TransactionRow): TransactionSummary {
  const { id, type, category, direction, amountKobo, status, counterparty, narration } = row;
  return {
    id,
    type,
    category,
    direction,
    amountKobo,
    status,
    counterparty,
    narration,
    createdAt: row.createdAt.toISOString(),
  };
}

/** The client's reference; for money that came in, the sender's; failing both, our own id. */
export function shownReference(row: Pick<TransactionRow, 'id' | 'reference' | 'providerReference'>): string {
  return row.reference ?? row.providerReference ?? row.id;
}

function present(row: TransactionRow, delivery: Delivery): Transaction {
  return {
    userId: row.userId,
    feeKobo: totalCharges(row.charges),
    charges: row.charges,
    failureReason: row.failureReason,
    reference: shownReference(row),
    providerReference: row.providerReference,
    verificationCode: row.verificationCode,
    billerCode: row.billerCode,
    productCode: row.productCode,
    customerId: row.customerId,
    quantity: row.quantity,
    token: delivery.token ?? null,
    units: delivery.units ?? null,
    extraTokens: delivery.extraTokens ?? null,
    pins: delivery.pins ?? null,
    subjectId: row.subjectId,
    timeline: row.timeline,
    nextCheckAt: row.nextCheckAt?.toISOString() ?? null,
    ...summariseTransaction(row),
  };
}
