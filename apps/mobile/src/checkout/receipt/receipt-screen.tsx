import type { Transaction, TransactionSummary } from '@naira/contract';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { type ScreenProps, Slot } from '../../navigation';
import { useNow } from '../../state';
import {
  Button,
  Card,
  DetailRows,
  Notice,
  QueryView,
  type Read,
  Row,
  Screen,
  SkeletonRows,
  Timeline,
} from '../../ui';
import { ReceiptDetails, ReceiptHead, dateRow, partyRows } from './receipt-parts';
import { Secrets } from './secrets';
import { ShareSheet } from './share-sheet';
import { explanationOf, timelineOf } from './story';
import { isWhole, useReceipt } from './use-receipt';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactNode {
  const query = useReceipt(route.params.id);
  const [isSharing, setSharing] = useState(false);
  const whole = isWhole(query.data) ? query.data : undefined;
  const footer = whole && (
    <Row gap="sm">
      <Slot name="receiptActions" props={{ transaction: whole }} />
      <Button label="Share" icon={Share2} grow onPress={() => setSharing(true)} />
    </Row>
  );
  return (
    <Screen
      title="Receipt"
      actions={whole && <Slot name="receiptHeader" props={{ transaction: whole }} />}
      canRefresh
      footer={footer}
    >
      <QueryView query={query}>
        {(known) =>
          isWhole(known) ? <Receipt transaction={known} /> : <Outline summary={known} query={query} />
        }
      </QueryView>
      {whole && isSharing && <ShareSheet transaction={whole} onClose={() => setSharing(false)} />}
    </Screen>
  );
}

/** What a list knew, over the state of the read that brings the rest. */
function Outline({ summary, query }: { summary: TransactionSummary; query: Read<unknown> }): ReactNode {
  return (
    <>
      <ReceiptHead transaction={summary} />
      <Card>
        <DetailRows rows={[...partyRows(summary), dateRow(summary)]} />
      </Card>
      {query.isPaused ? (
        <Notice message="The full receipt will load as soon as you are back online." />
      ) : (
        <QueryView query={{ ...query, data: undefined }} skeleton={<SkeletonRows count={2} />}>
          {() => null}
        </QueryView>
      )}
    </>
  );
}

function Receipt({ transaction }: { transaction: Transaction }): ReactNode {
  const explanation = explanationOf(transaction);
  const entries = timelineOf(transaction, useNow());
  return (
    <>
      <ReceiptHead transaction={transaction} />
      {explanation && <Notice {...explanation} />}
      <Secrets transaction={transaction} canCopy />
      {entries.length > 0 && (
        <Card>
          <Timeline entries={entries} />
        </Card>
      )}
      <ReceiptDetails transaction={transaction} canCopy />
      <Slot name="receiptSections" props={{ transaction }} />
    </>
  );
}
