import type { PosTerminal } from '@naira/contract';
import { sumKobo } from '@naira/rules';
import Calculator from 'lucide-react-native/icons/calculator';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { primeApi, useApi } from '../../api';
import { useNavigator } from '../../navigation';
import { useIsBalanceHidden } from '../../state';
import {
  Button,
  Card,
  EmptyState,
  HeroCard,
  ListRow,
  Money,
  QueryView,
  Section,
  SkeletonRows,
  StatusBadge,
  Text,
} from '../../ui';
import { countSales } from './wording';

export function TerminalsSection(): ReactNode {
  const navigator = useNavigator();
  const query = useApi('GET /v1/pos/terminals');
  const link = (): void => navigator.open('LinkTerminal');
  const hasTerminals = Boolean(query.data?.items.length);
  return (
    <Section
      title="POS terminals"
      action={
        hasTerminals && (
          <Button label="Link a terminal" variant="plain" icon={Plus} isSmall needsNetwork onPress={link} />
        )
      }
    >
      <QueryView query={query} skeleton={<SkeletonRows count={2} />}>
        {({ items }) =>
          items.length > 0 ? (
            <Terminals terminals={items} knownAtMs={query.dataUpdatedAt} />
          ) : (
            <Card>
              <EmptyState
                icon={Calculator}
                title="Get card takings paid here"
                message="Link your POS terminal to watch sales as they happen. Each day's takings reach your balance at 00:30."
              >
                <Button label="Link a terminal" icon={Plus} needsNetwork onPress={link} />
              </EmptyState>
            </Card>
          )
        }
      </QueryView>
    </Section>
  );
}

function Terminals({ terminals, knownAtMs }: { terminals: PosTerminal[]; knownAtMs: number }): ReactNode {
  const navigator = useNavigator();
  const isHidden = useIsBalanceHidden();
  const salesCount = terminals.reduce((count, terminal) => count + terminal.todayCount, 0);

  function open(terminal: PosTerminal): void {
    const params = { id: terminal.id };
    primeApi('GET /v1/pos/terminals/:id', { params }, terminal, knownAtMs);
    navigator.open('Terminal', params);
  }

  return (
    <>
      {terminals.some(({ status }) => status === 'active') && (
        <HeroCard gap="xs">
          <Text variant="caption">Today's card sales</Text>
          <Money
            variant="display"
            amountKobo={sumKobo(terminals.map((terminal) => terminal.todayKobo))}
            isHidden={isHidden}
          />
          <Text variant="caption">{countSales(salesCount)}</Text>
        </HeroCard>
      )}
      <Card isList>
        {terminals.map((terminal) => (
          <ListRow
            key={terminal.id}
            icon={Calculator}
            tone={terminal.status === 'active' ? 'success' : 'neutral'}
            title={terminal.label}
            subtitle={terminal.terminalId}
            trailing={
              terminal.status === 'active' ? (
                <Money amountKobo={terminal.todayKobo} isHidden={isHidden} />
              ) : (
                <LinkBadge terminal={terminal} />
              )
            }
            onPress={() => open(terminal)}
          />
        ))}
      </Card>
    </>
  );
}

function LinkBadge({ terminal: { status, linkedAt } }: { terminal: PosTerminal }): ReactNode {
  if (status === 'pending_link') return <StatusBadge label="Confirming" tone="pending" />;
  return <StatusBadge label={linkedAt ? 'Unlinked' : 'Not linked'} tone="neutral" />;
}
