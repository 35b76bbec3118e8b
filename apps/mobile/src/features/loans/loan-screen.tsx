import type { Loan } from '@naira/contract';
import { BASIS_POINTS, formatDay, formatNaira, formatTenor } from '@naira/rules';
import type { ReactNode } from 'react';
import { change, useApi } from '../../api';
import { type ScreenProps, useNavigator } from '../../navigation';
import {
  Button,
  Card,
  DetailRows,
  QueryView,
  Row,
  Screen,
  Section,
  StatusBadge,
  Text,
  toast,
  useConfirm,
} from '../../ui';
import { costRows } from './cost';
import { HeroFigure } from './hero';
import { RepaymentBar } from './loan-card';
import { Activity, Guarantors, Schedule } from './loan-sections';
import { LoanStanding } from './loan-standing';
import { lookOfLoan } from './wording';

export function LoanScreen({ route: { params } }: ScreenProps<'Loan'>): ReactNode {
  const query = useApi('GET /v1/loans/:id', { params: { id: params.id } });
  const loan = query.data;
  const isOpen = loan && loan.status !== 'repaid' && loan.status !== 'declined';
  return (
    <Screen
      title="Loan"
      canRefresh
      actions={
        loan && (
          <Row padding="sm" testID="loan-status">
            <StatusBadge {...lookOfLoan(loan)} />
          </Row>
        )
      }
      footer={isOpen && <MainAction loan={loan} />}
    >
      <QueryView query={query}>{(known) => <LoanDetail loan={known} />}</QueryView>
    </Screen>
  );
}

function LoanDetail({ loan }: { loan: Loan }): ReactNode {
  const monthlyInterestBps = Math.round(loan.interestRateMonthly * BASIS_POINTS);
  const rows = [
    { label: 'Amount', value: formatNaira(loan.amountKobo) },
    ...costRows({ ...loan, monthlyInterestBps }),
    { label: 'Applied', value: formatDay(loan.createdAt) },
    { label: 'Reason', value: loan.reason },
  ];
  return (
    <>
      {loan.disbursedOn ? (
        <HeroFigure label="Left to repay" amountKobo={loan.outstandingKobo}>
          <Card isInset>
            <RepaymentBar loan={loan} />
          </Card>
        </HeroFigure>
      ) : (
        <HeroFigure label="You applied for" amountKobo={loan.amountKobo}>
          <Text color="secondary">Over {formatTenor(loan.tenorMonths)}</Text>
        </HeroFigure>
      )}
      <LoanStanding loan={loan} />
      {!loan.disbursedOn && <Guarantors loan={loan} />}
      {loan.schedule.length > 0 && <Schedule loan={loan} />}
      {loan.disbursedOn && <Activity loanId={loan.id} />}
      <Section title="Terms">
        <Card>
          <DetailRows rows={rows} />
        </Card>
      </Section>
      {loan.disbursedOn && <Guarantors loan={loan} />}
    </>
  );
}

function MainAction({ loan: { id, disbursedOn } }: { loan: Loan }): ReactNode {
  const navigator = useNavigator();
  const confirm = useConfirm();

  async function cancel(): Promise<void> {
    const isSure = await confirm({
      title: 'Cancel this application?',
      message: 'It costs nothing. We will tell your guarantors that they are no longer needed.',
      action: 'Yes, cancel it',
      cancel: 'Keep it',
      isDanger: true,
    });
    if (!isSure) return;
    await change('POST /v1/loans/:id/cancellation', { params: { id } });
    toast('Application cancelled');
  }

  return disbursedOn ? (
    <Button label="Repay" needsNetwork onPress={() => navigator.open('RepayLoan', { id })} />
  ) : (
    <Button label="Cancel application" variant="danger" needsNetwork onPress={cancel} />
  );
}
