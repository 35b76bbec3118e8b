import type { Transaction } from '@naira/contract';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useState } from 'react';
import { type ScreenProps, Slot } from '../../navigation';
import { useNow } from '../../state';
import { Button, Card, Notice, QueryView, Row, Screen, Timeline } from '../../ui';
import { ReceiptDetails, ReceiptHead } from './receipt-parts';
import { Secrets } from './secrets';
import { ShareSheet } from './share-sheet';
import { explanationOf, timelineOf } from './story';
import { useReceipt } from './use-receipt';

export function ReceiptScreen({ route }: ScreenProps<'Receipt'>): ReactNode {
  const query = useReceipt(route.params.id);
  const [isSharing, setSharing] = useState(false);
  const footer = query.data && (
    <Row gap="sm">
      <Slot name="receiptActions" props={{ transaction: query.data }} />
      <Button label="Share" icon={Share2} grow onPress={() => setSharing(true)} />
    </Row>
  );
  return (
    <Screen
      title="Receipt"
      actions={query.data && <Slot name="receiptHeader" props={{ transaction: query.data }} />}
      canRefresh
      footer={footer}
    >
      <QueryView query={query}>{(transaction) => <Receipt transaction={transaction} />}</QueryView>
      {query.data && isSharing && <ShareSheet transaction={query.data} onClose={() => setSharing(false)} />}
    </Screen>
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
