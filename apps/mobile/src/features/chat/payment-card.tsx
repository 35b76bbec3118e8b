import type { TransactionSummary } from '@naira/contract';
import { formatMoment, formatNaira } from '@naira/rules';
import type { ReactNode } from 'react';
import { IconTile, RADIUS, Row, SPACE, STATUS_LOOKS, Stack, Text, lookOf, useColors } from '../../ui';

export function PaymentCard({ transaction }: { transaction: TransactionSummary }): ReactNode {
  const { amountKobo, counterparty, status, createdAt } = transaction;
  const card = { backgroundColor: useColors().card, borderRadius: RADIUS.field, marginTop: SPACE.xs };
  return (
    <Row gap="sm" padding="sm" style={card} testID="attached-payment">
      <IconTile icon={lookOf(transaction).icon} tone="neutral" />
      <Stack gap="none" style={{ flexShrink: 1 }}>
        <Text variant="strong">
          {formatNaira(amountKobo)} · {STATUS_LOOKS[status].label}
        </Text>
        <Text variant="caption" numberOfLines={1}>
          {counterparty.name}
        </Text>
        <Text variant="caption">{formatMoment(createdAt)}</Text>
      </Stack>
    </Row>
  );
}
