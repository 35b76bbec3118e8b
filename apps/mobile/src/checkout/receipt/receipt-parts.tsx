import type { Transaction, TransactionSummary } from '@naira/contract';
import {
  type Charge,
  ZERO_KOBO,
  formatAccountNumber,
  formatCode,
  formatMoment,
  formatPhone,
} from '@naira/rules';
import type { ReactNode } from 'react';
import { SERVER_URL } from '../../device/server-address';
import {
  Card,
  type Detail,
  DetailRows,
  Divider,
  IconTile,
  Money,
  QrCode,
  Row,
  STATUS_LOOKS,
  Stack,
  Text,
  lookOf,
} from '../../ui';
import { chargeRows } from '../summary-view';

const NO_FEE: Charge[] = [{ kind: 'fee', amountKobo: ZERO_KOBO }];
const CUSTOMER_ID_LABELS: Record<string, string> = {
  airtime: 'Phone',
  data: 'Phone',
  electricity: 'Meter',
  cable: 'Smartcard',
};

export function ReceiptHead({ transaction }: { transaction: TransactionSummary }): ReactNode {
  const { label, tone, icon } = STATUS_LOOKS[transaction.status];
  return (
    <Stack gap="xs" align="center" testID="receipt-head">
      <IconTile icon={icon} tone={tone} size={56} isRound isSolid={tone === 'success'} />
      <Money variant="display" amountKobo={transaction.amountKobo} />
      <Text variant="caption" align="center" aria-live="polite">
        {transaction.counterparty.name} ·{' '}
        <Text variant="label" color={tone === 'success' ? 'action' : tone === 'neutral' ? 'text' : tone}>
          {label}
        </Text>
      </Text>
    </Stack>
  );
}

export function partyRows(
  transaction: TransactionSummary,
  ownerName?: string,
): (Detail | false | '' | null | undefined)[] {
  const { counterparty } = transaction;
  const isOut = transaction.direction === 'out';
  return [
    {
      label: 'Type',
      value: [lookOf(transaction).label, counterparty.productName].filter(Boolean).join(' · '),
    },
    ownerName && { label: isOut ? 'From' : 'To', value: ownerName },
    // The head names a biller already.
    transaction.type !== 'bill' && { label: isOut ? 'To' : 'From', value: counterparty.name },
    counterparty.bankName && { label: 'Bank', value: counterparty.bankName },
    counterparty.accountNumber && {
      label: 'Account',
      value: formatPhone(formatAccountNumber(counterparty.accountNumber)),
    },
    counterparty.customerName && { label: 'Customer', value: counterparty.customerName },
  ];
}

export function dateRow({ createdAt }: TransactionSummary): Detail {
  return { label: 'Date', value: formatMoment(createdAt) };
}

interface ReceiptDetailsProps {
  transaction: Transaction;
  canCopy?: boolean;
  /** The customer's own name, for someone else who is shown the receipt. */
  ownerName?: string;
}

export function ReceiptDetails({ transaction, canCopy, ownerName }: ReceiptDetailsProps): ReactNode {
  const { direction, charges, category, customerId, narration, verificationCode } = transaction;
  const isOut = direction === 'out';
  return (
    <Card>
      <DetailRows
        rows={[
          ...partyRows(transaction, ownerName),
          customerId && {
            label: CUSTOMER_ID_LABELS[category ?? ''] ?? 'Customer ID',
            value: formatPhone(customerId),
          },
          // A bill's narration only repeats the rows above.
          transaction.type !== 'bill' && narration && { label: 'Narration', value: narration },
          ...chargeRows(isOut && charges.length === 0 ? NO_FEE : charges),
          dateRow(transaction),
          { label: 'Reference', value: transaction.reference, isQuiet: true, canCopy },
        ]}
      />
      <Divider />
      <Row>
        <QrCode
          text={`${SERVER_URL}/r/${verificationCode}`}
          label="QR code that checks this receipt"
          size={88}
        />
        <Stack gap="xs" grow>
          <Text variant="strong" selectable>
            {formatCode(verificationCode)}
          </Text>
          <Text variant="caption">Anyone can scan this to check that the payment is real.</Text>
        </Stack>
      </Row>
    </Card>
  );
}
