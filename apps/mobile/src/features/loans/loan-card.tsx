import type { Loan } from '@naira/contract';
import { formatNairaShort, formatTenor } from '@naira/rules';
import HandCoins from 'lucide-react-native/icons/hand-coins';
import type { ReactNode } from 'react';
import { primeApi } from '../../api';
import { useNavigator } from '../../navigation';
import { useToday } from '../../state';
import { Card, IconTile, ProgressBar, Row, Stack, StatusBadge, Text } from '../../ui';
import { describeDue, lookOfLoan, nextInstalment } from './wording';

/** Opens a loan that is already known, so that its screen does not wait. */
export function useOpenLoan(how: 'open' | 'replace' = 'open'): (loan: Loan) => void {
  const navigator = useNavigator();
  return (loan) => {
    primeApi('GET /v1/loans/:id', { params: { id: loan.id } }, loan);
    navigator[how]('Loan', { id: loan.id });
  };
}

export function LoanCard({ loan }: { loan: Loan }): ReactNode {
  const openLoan = useOpenLoan();
  const today = useToday();
  const look = lookOfLoan(loan);
  const next = nextInstalment(loan);
  const terms = `${formatNairaShort(loan.amountKobo)} over ${formatTenor(loan.tenorMonths)}`;
  return (
    <Card onPress={() => openLoan(loan)}>
      <Row>
        <IconTile icon={HandCoins} tone={look.tone} />
        <Stack gap="none" grow>
          <Text variant="strong" numberOfLines={1}>
            {loan.reason}
          </Text>
          <Text variant="caption">{terms}</Text>
        </Stack>
      </Row>
      {next && <RepaymentBar loan={loan} />}
      <Row justify="between" gap="xs" wrap>
        <StatusBadge {...look} />
        <Text variant="caption">{next ? describeDue(next.dueDate, today) : describeAnswers(loan)}</Text>
      </Row>
    </Card>
  );
}

export function RepaymentBar({ loan }: { loan: Loan }): ReactNode {
  return (
    <Stack gap="sm">
      <ProgressBar label="Repaid" share={loan.repaidKobo / loan.totalKobo} />
      <Row justify="between" gap="xs" wrap>
        <Text variant="strong">{formatNairaShort(loan.repaidKobo)} repaid</Text>
        <Text variant="caption">of {formatNairaShort(loan.totalKobo)}</Text>
      </Row>
    </Stack>
  );
}

function describeAnswers({ guarantors }: Loan): string {
  return `${guarantors.filter(({ status }) => status === 'accepted').length} of ${guarantors.length} accepted`;
}
