import type { CacFiling } from '@naira/contract';
import { CAC_KIND_WORDS, cacTerms, formatNairaShort, cacFilingName } from '@naira/rules';
import Briefcase from 'lucide-react-native/icons/briefcase';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactNode, useEffect } from 'react';
import { useSnapshot } from 'valtio';
import { primeApi, useApi, useApiPages, useConfig } from '../../api';
import { useNavigator } from '../../navigation';
import {
  Button,
  Card,
  EmptyState,
  IconButton,
  InfiniteList,
  ListRow,
  QueryView,
  Row,
  Screen,
  Section,
  SkeletonRows,
  Stack,
  StatusBadge,
  useConfirm,
} from '../../ui';
import { NEW_FILING, dropDraft, dropDraftIfFiled, saved } from './drafts';
import { FILING_LOOKS } from './wording';

const SHOWN_ON_THE_TAB = 4;

export function FilingsSection(): ReactNode {
  const navigator = useNavigator();
  const config = useConfig();
  const query = useApi('GET /v1/cac/filings', { query: { limit: SHOWN_ON_THE_TAB } });
  const draft = useSnapshot(saved).drafts[NEW_FILING];
  const filings = query.data?.items;
  useEffect(() => dropDraftIfFiled(filings ?? []), [filings]);

  const register = (): void => navigator.open('RegisterBusiness');
  const canAdd = !draft && Boolean(filings?.length);
  return (
    <Section
      title="CAC registration"
      action={canAdd && <Button label="New filing" variant="plain" icon={Plus} isSmall onPress={register} />}
    >
      {draft && <DraftCard name={draft.typed.firstChoice} onPress={register} />}
      <QueryView query={query} skeleton={<SkeletonRows count={1} />}>
        {({ items, nextCursor }) =>
          (items.length > 0 || !draft) && (
            <Card isList>
              {items.length === 0 && (
                <ListRow
                  icon={Briefcase}
                  title="Register a business"
                  subtitle={`A business name for ${formatNairaShort(cacTerms('business_name', config).feeKobo)}, or a company for ${formatNairaShort(cacTerms('limited', config).feeKobo)}`}
                  onPress={register}
                />
              )}
              {items.map((filing) => (
                <FilingRow key={filing.id} filing={filing} knownAtMs={query.dataUpdatedAt} />
              ))}
              {nextCursor ? (
                <ListRow title="See all filings" onPress={() => navigator.open('Filings')} />
              ) : null}
            </Card>
          )
        }
      </QueryView>
    </Section>
  );
}

export function FilingsScreen(): ReactNode {
  const pages = useApiPages('GET /v1/cac/filings');
  return (
    <Screen title="CAC filings" scrolls={false}>
      <InfiniteList
        pages={pages}
        renderItem={(filing) => <FilingRow filing={filing} knownAtMs={pages.query.dataUpdatedAt} />}
        empty={<EmptyState icon={Briefcase} title="No filings yet" message="Start one under Business." />}
      />
    </Screen>
  );
}

function FilingRow({ filing, knownAtMs }: { filing: CacFiling; knownAtMs: number }): ReactNode {
  const navigator = useNavigator();
  function open(): void {
    const params = { id: filing.id };
    primeApi('GET /v1/cac/filings/:id', { params }, filing, knownAtMs);
    navigator.open('Filing', params);
  }
  return (
    <ListRow
      icon={Briefcase}
      tone={filing.status === 'approved' ? 'success' : 'neutral'}
      title={cacFilingName(filing)}
      subtitle={filing.registrationNumber ?? CAC_KIND_WORDS[filing.kind].label}
      trailing={<StatusBadge {...FILING_LOOKS[filing.status]} />}
      onPress={open}
    />
  );
}

function DraftCard({ name, onPress }: { name: string; onPress: () => void }): ReactNode {
  const confirm = useConfirm();
  async function discard(): Promise<void> {
    const message = 'What you typed will be lost. Nothing has been charged for it.';
    if (await confirm({ title: 'Discard this draft?', message, action: 'Discard', isDanger: true }))
      dropDraft(NEW_FILING);
  }
  return (
    <Card isList>
      <Row gap="none">
        <Stack grow>
          <ListRow icon={Pencil} title="Continue your draft" subtitle={name || undefined} onPress={onPress} />
        </Stack>
        <IconButton icon={Trash} label="Discard the draft" color="secondary" onPress={discard} />
      </Row>
    </Card>
  );
}
