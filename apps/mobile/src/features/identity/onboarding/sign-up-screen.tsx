import type { ReactNode } from 'react';
import { api } from '../../../api';
import { useNavigator } from '../../../navigation';
import { Button, FormError, Screen, TextField, rule, useForm } from '../../../ui';
import { RULES } from '../form-rules';
import { Intro, Progress } from '../parts';

export function SignUpScreen(): ReactNode {
  const { open } = useNavigator();
  const form = useForm(
    { phone: '', firstName: '', lastName: '', email: '', referralCode: '' },
    {
      phone: rule.phone(),
      firstName: RULES.name,
      lastName: RULES.name,
      email: RULES.email,
      referralCode: rule.optionalText(40),
    },
  );
  const submit = form.submit(async (body) =>
    open('Code', { purpose: 'sign_up', challenge: await api('POST /v1/auth/sign-up', { body }) }),
  );

  return (
    <Screen
      header={<Progress step={1} />}
      hasUnsavedInput={form.isDirty}
      footer={<Button label="Continue" needsNetwork onPress={submit} />}
    >
      <Intro title="Create your account">Use your names as they are on your BVN or NIN.</Intro>
      <TextField label="Phone number" kind="phone" placeholder="0803 123 4567" {...form.field('phone')} />
      <TextField label="First name" kind="name" autoComplete="given-name" {...form.field('firstName')} />
      <TextField label="Last name" kind="name" autoComplete="family-name" {...form.field('lastName')} />
      <TextField label="Email" kind="email" {...form.field('email')} />
      <TextField label="Referral code (optional)" kind="code" {...form.field('referralCode')} />
      <FormError form={form} />
    </Screen>
  );
}
