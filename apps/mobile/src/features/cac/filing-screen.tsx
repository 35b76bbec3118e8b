import type { CacFiling } from '@naira/contract';
import { CAC_KIND_WORDS, formatNaira, cacFilingName, certificateFileName } from '@naira/rules';
import Download from 'lucide-react-native/icons/download';
import type { ReactNode } from 'react';
import { api, useApi } from '../../api';
import { shareFile } from '../../device/share';
import { type ScreenProps, useNavigator } from '../../navigation';
import { useToday } from '../../state';
import {
  Button,
  Card,
  HeroCard,
  ListRow,
  Notice,
  QueryView,
  Screen,
  TYPE_LOOKS,
  Text,
  Timeline,
} from '../../ui';
import { typedOf } from './drafts';
import { FilingSummary } from './filing-summary';
import { FILING_LOOKS, timelineOf } from './wording';

export function FilingScreen({ route }: ScreenProps<'Filing'>): ReactNode {
  const navigator = useNavigator();
  const params = { id: route.params.id };
  const query = useApi('GET /v1/cac/filings/:id', { params });
  const filing = query.data;

  const footer =
    filing?.status === 'approved' ? (
      <Button
        label="Download certificate"
        icon={Download}
        needsNetwork
        onPress={() => downloadCertificate(filing)}
      />
    ) : (
      filing?.status === 'query' && (
        <Button label="Edit and resubmit" onPress={() => navigator.open('AnswerQuery', params)} />
      )
    );
  return (
    <Screen title="CAC filing" footer={footer} canRefresh>
      <QueryView query={query}>{(found) => <Filing filing={found} />}</QueryView>
    </Screen>
  );
}

async function downloadCertificate(filing: CacFiling): Promise<void> {
  const file = await api('GET /v1/cac/filings/:id/certificate', { params: { id: filing.id }, isLarge: true });
  await shareFile(file, certificateFileName(filing, file.type));
}

function Filing({ filing }: { filing: CacFiling }): ReactNode {
  const navigator = useNavigator();
  const today = useToday();
  const { status, registrationNumber, refundTransactionId } = filing;
  return (
    <>
      <HeroCard gap="xs">
        <Text variant="caption">{`${CAC_KIND_WORDS[filing.kind].label} · ${FILING_LOOKS[status].label}`}</Text>
        <Text variant="title">{cacFilingName(filing)}</Text>
        {registrationNumber ? (
          <Text variant="strong" color="earnings" selectable>
            {registrationNumber}
          </Text>
        ) : null}
      </HeroCard>
      <Standing filing={filing} />
      <Card>
        <Timeline entries={timelineOf(filing, today)} />
      </Card>
      <Card isList>
        <ListRow
          icon={TYPE_LOOKS.cac_fee.icon}
          title="Fee paid"
          subtitle={formatNaira(filing.feeKobo)}
          onPress={() => navigator.open('Receipt', { id: filing.feeTransactionId })}
        />
        {refundTransactionId ? (
          <ListRow
            icon={TYPE_LOOKS.refund.icon}
            title="Refunded to your balance"
            subtitle={formatNaira(filing.refundKobo)}
            onPress={() => navigator.open('Receipt', { id: refundTransactionId })}
          />
        ) : null}
      </Card>
      <FilingSummary typed={typedOf(filing)} />
    </>
  );
}

function Standing({ filing: { status, timeline } }: { filing: CacFiling }): ReactNode {
  const note = timeline.at(-1)?.note ?? undefined;
  if (status === 'approved') return null;
  if (status === 'query') return <Notice tone="pending" title="What to change, at no cost" message={note} />;
  if (status === 'rejected') return <Notice tone="danger" title="Why it was rejected" message={note} />;
  return (
    <Notice message="There is nothing for you to do. We will text you when there is a result or a query." />
  );
}
