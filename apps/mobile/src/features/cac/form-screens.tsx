import type { CacFiling } from '@naira/contract';
import { CAC_KIND_WORDS, cacTerms, formatNaira, formatNairaShort, fullName } from '@naira/rules';
import type { ReactNode } from 'react';
import { change, primeApi, useApi, useConfig } from '../../api';
import { useCheckout } from '../../checkout';
import { type ScreenProps, useNavigator } from '../../navigation';
import { useUser } from '../../state';
import { Notice, QueryView, Screen, toast } from '../../ui';
import { NEW_FILING, NOBODY, type Typed, detailsOf, dropDraft, typedOf } from './drafts';
import { SteppedScreen } from './stepped-screen';
import { STEP, useFilingForm } from './use-filing-form';

const BLANK = { firstChoice: '', secondChoice: '', natureOfBusiness: '', address: '' };
const ANSWER_TITLE = 'Answer the query';

export function RegisterScreen(): ReactNode {
  const pay = useCheckout();
  const user = useUser();
  const stepped = useFilingForm(NEW_FILING, {
    step: STEP.names,
    typed: { ...BLANK, kind: 'business_name', persons: [{ ...NOBODY, name: user ? fullName(user) : '' }] },
  });
  const shown = cacTerms(stepped.form.values.kind, useConfig());

  const submit = (typed: Typed): void =>
    pay(
      'POST /v1/cac/filings',
      (config) => {
        const { kind } = typed;
        const { feeKobo, refundKobo } = cacTerms(kind, config);
        return {
          body: { kind, ...detailsOf(typed), expectedFeeKobo: feeKobo, expectedRefundKobo: refundKobo },
          lead: 'You are paying to register',
          amountKobo: feeKobo,
          name: typed.firstChoice,
          detail: CAC_KIND_WORDS[kind].label,
          rows: [{ label: 'Refund if rejected', value: formatNaira(refundKobo) }],
        };
      },
      { onDone: () => dropDraft(NEW_FILING) },
    );

  return (
    <SteppedScreen
      title="Register a business"
      stepped={stepped}
      canChangeKind
      submitLabel={`Pay ${formatNairaShort(shown.feeKobo)}`}
      onSubmit={submit}
      terms={`Answering a query is free. If the filing is rejected, ${formatNairaShort(shown.refundKobo)} of the ${formatNairaShort(shown.feeKobo)} fee comes back.`}
    />
  );
}

export function AnswerQueryScreen({ route }: ScreenProps<'AnswerQuery'>): ReactNode {
  const query = useApi('GET /v1/cac/filings/:id', { params: { id: route.params.id } });
  if (query.data?.status === 'query') return <AnswerForm filing={query.data} />;
  return (
    <Screen title={ANSWER_TITLE}>
      <QueryView query={query}>{() => <Notice message="This filing has no query to answer." />}</QueryView>
    </Screen>
  );
}

function AnswerForm({ filing }: { filing: CacFiling }): ReactNode {
  const navigator = useNavigator();
  const params = { id: filing.id };
  const stepped = useFilingForm(filing.id, { step: STEP.review, typed: typedOf(filing) });

  async function submit(typed: Typed): Promise<void> {
    const resubmitted = await change('POST /v1/cac/filings/:id/resubmission', {
      params,
      body: detailsOf(typed),
    });
    dropDraft(filing.id);
    navigator.backTo('Filing', params);
    primeApi('GET /v1/cac/filings/:id', { params }, resubmitted);
    toast('Filing resubmitted');
  }

  return (
    <SteppedScreen
      title={ANSWER_TITLE}
      stepped={stepped}
      queryNote={filing.queryNote}
      submitLabel="Resubmit"
      onSubmit={submit}
      terms="Resubmitting is free."
    />
  );
}
