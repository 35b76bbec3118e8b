import type { PosTerminal } from '@naira/contract';
import { formatDay } from '@naira/rules';
import CreditCard from 'lucide-react-native/icons/credit-card';
import type { ReactNode } from 'react';
import { change, useApi, useIsSandbox } from '../../api';
import type { ScreenProps } from '../../navigation';
import { Button, HeroCard, Money, Notice, QueryView, Screen, Text } from '../../ui';
import { LatestSales } from './sales-screen';
import { TerminalSettings } from './terminal-settings';
import { Settlements, VolumeChart } from './trading-days';
import { countSales } from './wording';

export function TerminalScreen({ route }: ScreenProps<'Terminal'>): ReactNode {
  const params = { id: route.params.id };
  const query = useApi('GET /v1/pos/terminals/:id', { params });
  const canMakeSale = useIsSandbox() && query.data?.status === 'active';
  return (
    <Screen
      title={query.data?.label ?? 'Terminal'}
      canRefresh
      footer={
        canMakeSale && (
          <Button
            label="Make a sandbox sale"
            variant="secondary"
            icon={CreditCard}
            needsNetwork
            onPress={() => change('POST /sandbox/me/pos/terminals/:id/sales', { params, body: {} })}
          />
        )
      }
    >
      <QueryView query={query}>
        {(terminal) => (
          <>
            <Standing terminal={terminal} />
            {terminal.linkedAt && (
              <>
                <VolumeChart id={terminal.id} />
                <LatestSales id={terminal.id} />
                <Settlements id={terminal.id} />
              </>
            )}
            <TerminalSettings terminal={terminal} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Standing({ terminal }: { terminal: PosTerminal }): ReactNode {
  if (terminal.status === 'pending_link') {
    return (
      <Notice
        tone="pending"
        title="We are confirming that it is yours"
        message="We will text you when it is done. Its sales and settlements then appear here."
      />
    );
  }
  if (terminal.unlinkedAt) {
    const title = terminal.linkedAt ? `Unlinked on ${formatDay(terminal.unlinkedAt)}` : 'Not linked';
    const usual = terminal.linkedAt
      ? 'Takings from the days that you held it are still paid to you.'
      : 'You withdrew the request.';
    return <Notice title={title} message={terminal.note ?? usual} />;
  }
  return (
    <HeroCard gap="xs">
      <Text variant="caption">Today</Text>
      <Money variant="display" amountKobo={terminal.todayKobo} />
      <Text variant="caption">{countSales(terminal.todayCount)} · settles at 00:30</Text>
    </HeroCard>
  );
}
