import type { Kobo } from '@naira/rules';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactNode } from 'react';
import { useIsBalanceHidden } from '../../state';
import { Card, HeroCard, Icon, Money, Row, Stack, Text } from '../../ui';

interface SavingsHeroProps {
  label: string;
  amountKobo: Kobo;
  interestLabel: string;
  interestKobo: Kobo;
  children?: ReactNode;
}

export function SavingsHero({
  label,
  amountKobo,
  interestLabel,
  interestKobo,
  children,
}: SavingsHeroProps): ReactNode {
  const isHidden = useIsBalanceHidden();
  return (
    <HeroCard>
      <Stack gap="xs">
        <Text variant="caption">{label}</Text>
        <Money variant="display" amountKobo={amountKobo} isHidden={isHidden} />
      </Stack>
      {children}
      <Card isInset>
        <Row>
          <Stack gap="none" grow>
            <Text variant="caption">{interestLabel}</Text>
            <Money amountKobo={interestKobo} direction="in" color="earnings" isHidden={isHidden} />
          </Stack>
          <Icon icon={TrendingUp} />
        </Row>
      </Card>
    </HeroCard>
  );
}
