import { allowedEndDates, formatDay, objectToEndDate } from '@naira/rules';
import type { ReactNode } from 'react';
import { change } from '../../api';
import { usePinPrompt } from '../../checkout';
import { type ScreenProps, useNavigator } from '../../navigation';
import { Button, DateField, FormError, Screen, amountText, rule, toast, useConfirm, useForm } from '../../ui';
import { PLAN_RULES, PlanFields } from './plan-fields';

export function EditPlanScreen({ route }: ScreenProps<'EditPlan'>): ReactNode {
  const { plan } = route.params;
  const params = { id: plan.id };
  const navigator = useNavigator();
  const askPin = usePinPrompt();
  const confirm = useConfirm();
  const endDates = allowedEndDates(plan);
  const form = useForm(
    {
      name: plan.name,
      purpose: plan.purpose,
      target: amountText(plan.targetKobo),
      endDate: plan.endDate,
    },
    {
      ...PLAN_RULES,
      endDate: rule.day(
        'Choose when the plan ends.',
        (day) => day !== plan.endDate && objectToEndDate(day, endDates),
      ),
    },
  );

  const extend = (endDate: string): Promise<unknown> =>
    askPin({
      title: `${plan.kind === 'locked' ? 'Lock until' : 'End on'} ${formatDay(endDate)}?`,
      message: 'You cannot bring the date forward again. The plan keeps its rate.',
      submit: (pin) => change('POST /v1/vault/plans/:id/extension', { params, body: { pin, endDate } }),
    });

  const save = form.submit(async ({ name, purpose, target, endDate }) => {
    if (endDate !== plan.endDate && !(await extend(endDate))) return;
    await change('PUT /v1/vault/plans/:id', { params, body: { name, purpose, targetKobo: target } });
    toast('Plan saved');
    navigator.close();
  });

  async function close(): Promise<void> {
    const question = {
      title: 'Close this plan?',
      message: 'It holds nothing, so no money moves.',
      action: 'Yes, close it',
    };
    if (!(await confirm({ ...question, isDanger: true }))) return;
    await change('POST /v1/vault/plans/:id/closure', { params });
    toast('Plan closed');
    navigator.open('Vault');
  }

  return (
    <Screen
      title="Edit plan"
      hasUnsavedInput={form.isDirty}
      footer={
        <>
          <FormError form={form} />
          <Button label="Save" needsNetwork onPress={save} />
        </>
      }
    >
      <PlanFields field={form.field} />
      <DateField
        label="End date"
        hint="It can move later, never closer."
        min={plan.endDate}
        max={endDates.last}
        {...form.field('endDate')}
      />
      {plan.balanceKobo === 0 && <Button label="Close plan" variant="danger" needsNetwork onPress={close} />}
    </Screen>
  );
}
