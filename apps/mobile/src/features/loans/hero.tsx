import type { Kobo } from '@naira/rules';
import type { ReactNode } from 'react';
import { Card, HeroCard, Icon, type IconType, Money, Row, Stack, Text } from '../../ui';

interface HeroFigureProps {
  label: string;
  amountKobo: Kobo;
  isHidden?: boolean;
  children: ReactNode;
}

export function HeroFigure({ label, amountKobo, isHidden, children }: HeroFigureProps): ReactNode {
  return (
    <HeroCard>
      <Stack gap="xs">
        <Text variant="caption">{label}</Text>
        <Money variant="display" amountKobo={amountKobo} isHidden={isHidden} testID="loan-figure" />
      </Stack>
      {children}
    </HeroCard>
  );
}

export function HeroNote({
  icon,
  label,
  value,
}: {
  icon: IconType;
  label: string;
  value: string;
}): ReactNode {
  return (
    <Card isInset>
      <Row>
        <Stack gap="none" grow>
          <Text variant="caption">{label}</Text>
          <Text variant="strong">{value}</Text>
        </Stack>
        <Icon icon={icon} />
      </Row>
    </Card>
  );
}
