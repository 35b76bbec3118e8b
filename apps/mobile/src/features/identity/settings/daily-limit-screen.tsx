import {
  type Kobo,
  ZERO_KOBO,
  dailyTransferLimit,
  formatNairaShort,
  objectToOwnLimit,
  parseNaira,
} from '@naira/rules';
import type { ReactNode } from 'react';
import { change, useConfig } from '../../../api';
import { usePinPrompt } from '../../../checkout';
import { useToday, useUser, useWallet } from '../../../state';
import {
  AmountField,
  Button,
  FormError,
  HeroCard,
  Money,
  ProgressBar,
  Screen,
  Stack,
  Text,
  rule,
  toast,
  useForm,
} from '../../../ui';

export function DailyLimitScreen(): ReactNode {
  const config = useConfig();
  const wallet = useWallet();
  const today = useToday();
  const askPin = usePinPrompt();
  const isVerified = useUser()?.kycStatus === 'verified';
  const ownDailyLimitKobo = wallet?.ownDailyLimitKobo ?? null;
  const inForceKobo = dailyTransferLimit({ isVerified, ownDailyLimitKobo }, config);
  const ours = formatNairaShort(dailyTransferLimit({ isVerified, ownDailyLimitKobo: null }, config));
  const sentKobo = wallet?.today === today ? wallet.sentTodayKobo : ZERO_KOBO;
  const form = useForm(
    { limit: '' },
    {
      limit: rule.parsed(parseNaira, 'Enter an amount, such as 20,000.', (limitKobo) =>
        objectToOwnLimit(limitKobo, isVerified, config),
      ),
    },
  );

  async function save(limitKobo: Kobo | null): Promise<void> {
    const isSaved = await askPin({
      title:
        limitKobo === null ? `Go back to ${ours} a day` : `Send at most ${formatNairaShort(limitKobo)} a day`,
      submit: (pin) => change('PUT /v1/wallet/daily-limit', { body: { limitKobo, pin } }),
    });
    if (!isSaved) return;
    form.reset();
    toast('Daily limit saved');
  }

  return (
    <Screen
      title="Daily limit"
      footer={
        <>
          <Button label="Set limit" needsNetwork onPress={form.submit(({ limit }) => save(limit))} />
          {ownDailyLimitKobo !== null && (
            <Button label="Remove my limit" variant="plain" needsNetwork onPress={() => save(null)} />
          )}
        </>
      }
    >
      <HeroCard>
        <Stack gap="none">
          <Text variant="caption">
            {ownDailyLimitKobo === null ? 'You can send, each day' : 'Your own limit, each day'}
          </Text>
          <Money amountKobo={inForceKobo} variant="display" testID="daily-limit" />
        </Stack>
        <ProgressBar share={sentKobo / inForceKobo} label="Used today" />
        <Text variant="caption">{formatNairaShort(sentKobo)} sent today. It resets at midnight.</Text>
      </HeroCard>
      <AmountField
        label="New limit"
        hint={`Up to ${ours}. Zero turns transfers off. Bills don't count.`}
        {...form.field('limit')}
      />
      <FormError form={form} />
    </Screen>
  );
}
