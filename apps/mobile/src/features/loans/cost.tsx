import {
  type Instalment,
  type LoanTerms,
  ZERO_KOBO,
  formatApr,
  formatDay,
  formatNaira,
  loanSchedule,
  loanTotal,
  nominalAprBps,
  subtractKobo,
} from '@naira/rules';
import type { ReactNode } from 'react';
import { useToday } from '../../state';
import { Card, type Detail, DetailRows, Notice, Text } from '../../ui';
import { AUTO_DEBIT_TERMS, describeRate } from './wording';

export function costRows(terms: LoanTerms): Detail[] {
  const totalKobo = loanTotal(terms);
  return [
    {
      label: `Interest, ${describeRate(terms.monthlyInterestBps)}`,
      value: formatNaira(subtractKobo(totalKobo, terms.amountKobo)),
    },
    { label: 'Total to repay', value: formatNaira(totalKobo) },
    { label: 'APR', value: formatApr(nominalAprBps(terms)) },
  ];
}

function useScheduleFromToday(terms: LoanTerms): Instalment[] {
  return loanSchedule(terms, useToday(), ZERO_KOBO);
}

export function CostPreview({ terms }: { terms: LoanTerms }): ReactNode {
  const [first] = useScheduleFromToday(terms);
  return (
    <Card>
      <DetailRows
        rows={[
          first && { label: 'Each month', value: formatNaira(first.amountKobo), color: 'action' },
          ...costRows(terms),
        ]}
      />
    </Card>
  );
}

/** What a borrower must have seen before they accept. */
export function Disclosure({ terms }: { terms: LoanTerms }): ReactNode {
  const schedule = useScheduleFromToday(terms);
  return (
    <>
      <Card isInset gap="sm">
        <Text variant="label">Repayments, if paid out today</Text>
        <DetailRows
          rows={schedule.map(({ dueDate, amountKobo }) => ({
            label: formatDay(dueDate),
            value: formatNaira(amountKobo),
          }))}
        />
      </Card>
      <Notice tone="pending" title="Automatic repayment" message={AUTO_DEBIT_TERMS} />
    </>
  );
}
