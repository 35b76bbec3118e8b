import type { BettingLimitStatus } from '@naira/contract';
import {
  BETTING_LIMIT_DAYS,
  BETTING_RAISE_DELAY_HOURS,
  type Kobo,
  ZERO_KOBO,
  formatMoment,
  formatNairaShort,
  loosensBettingLimit,
} from '@naira/rules';
import type { ReactNode } from 'react';
import { change, useApi } from '../../api';
import {
  AmountField,
  Button,
  FormError,
  HeroCard,
  Money,
  Notice,
  ProgressBar,
  QueryView,
  Row,
  Screen,
  Stack,
  Text,
  rule,
  toast,
  useConfirm,
  useForm,
} from '../../ui';
import { describeLimit } from './betting-limit-row';

const DELAY = `${BETTING_RAISE_DELAY_HOURS} hours`;

export function BettingLimitScreen(): ReactNode {
  const query = useApi('GET /v1/betting-limit');
  const confirm = useConfirm();
  const form = useForm({ limit: '' }, { limit: rule.amount() });
  const currentKobo = query.data?.limitKobo ?? null;

  async function ask(limitKobo: Kobo | null): Promise<void> {
    const isSure = await confirm({
      title:
        limitKobo === null
          ? 'Remove your limit?'
          : limitKobo === 0
            ? 'Block betting?'
            : `Set your limit to ${formatNairaShort(limitKobo)}?`,
      message: loosensBettingLimit(currentKobo, limitKobo)
        ? `This starts in ${DELAY}. You can cancel it until then.`
        : `This starts now. Undoing it takes ${DELAY}.`,
      action: 'Confirm',
    });
    if (!isSure) return;
    const { next } = await change('PUT /v1/betting-limit', { body: { limitKobo } });
    form.reset();
    toast(next ? `Your change starts in ${DELAY}` : 'Limit saved');
  }

  return (
    <Screen
      title="Betting limit"
      canRefresh
      footer={
        query.data && (
          <Button label="Set limit" needsNetwork onPress={form.submit(({ limit }) => ask(limit))} />
        )
      }
    >
      <QueryView query={query}>
        {(limit) => (
          <>
            <Usage limit={limit} />
            <WaitingChange limit={limit} />
            <AmountField
              label={`Most to spend in any ${BETTING_LIMIT_DAYS} days`}
              hint={`Lowering it works at once. Raising or removing it takes ${DELAY}.`}
              {...form.field('limit')}
            />
            <FormError form={form} />
            <Row gap="sm">
              {currentKobo !== 0 && (
                <Button
                  label="Block betting"
                  variant="secondary"
                  grow
                  needsNetwork
                  onPress={() => ask(ZERO_KOBO)}
                />
              )}
              {currentKobo !== null && (
                <Button
                  label="Remove limit"
                  variant="secondary"
                  grow
                  needsNetwork
                  onPress={() => ask(null)}
                />
              )}
            </Row>
          </>
        )}
      </QueryView>
    </Screen>
  );
}

function Usage({ limit }: { limit: BettingLimitStatus }): ReactNode {
  return (
    <HeroCard>
      <Stack gap="none">
        <Text variant="caption">Spent on betting in the last {BETTING_LIMIT_DAYS} days</Text>
        <Money variant="display" amountKobo={limit.usedKobo} />
      </Stack>
      {limit.limitKobo ? <ProgressBar share={limit.usedKobo / limit.limitKobo} label="Limit used" /> : null}
      <Text variant="strong">{describeLimit(limit)}</Text>
    </HeroCard>
  );
}

function WaitingChange({ limit: { limitKobo, next } }: { limit: BettingLimitStatus }): ReactNode {
  if (!next) return null;
  return (
    <Notice
      tone="pending"
      title={
        next.limitKobo === null
          ? 'Your limit will be removed'
          : `Your limit will rise to ${formatNairaShort(next.limitKobo)}`
      }
      message={`On ${formatMoment(next.from)}`}
    >
      <Button
        label="Cancel this change"
        variant="plain"
        isSmall
        needsNetwork
        onPress={() => change('PUT /v1/betting-limit', { body: { limitKobo } })}
      />
    </Notice>
  );
}
