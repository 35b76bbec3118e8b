import { formatPhone } from '@naira/rules';
import type { ReactNode } from 'react';
import { api, signIn } from '../../../api';
import { usePinPrompt } from '../../../checkout';
import { type ScreenProps, useNavigator } from '../../../navigation';
import { rememberPin } from '../../../state';
import { Button, FormError, Notice, Screen, TextField, rule, toast, useForm } from '../../../ui';
import { RULES } from '../form-rules';
import { Intro, NewPasswordField } from '../parts';
import { thisDevice } from '../this-device';

export function ForgotPasswordScreen({ route: { params } }: ScreenProps<'ForgotPassword'>): ReactNode {
  const { replace } = useNavigator();
  const form = useForm({ phone: formatPhone(params.phone) }, { phone: rule.phone() });
  const submit = form.submit(async (body) =>
    replace('Code', {
      purpose: 'reset_password',
      challenge: await api('POST /v1/auth/password-reset', { body }),
    }),
  );
  return (
    <Screen footer={<Button label="Send code" needsNetwork onPress={submit} />}>
      <Intro title="Reset your password">
        You will need the code that we send to your phone, and your PIN.
      </Intro>
      <TextField label="Phone number" kind="phone" placeholder="0803 123 4567" {...form.field('phone')} />
      <FormError form={form} />
      <ReviewOffer title="Lost your number, or your PIN too?" phone={form.values.phone} />
    </Screen>
  );
}

export function NewPasswordScreen({ route: { params: answer } }: ScreenProps<'NewPassword'>): ReactNode {
  const { close } = useNavigator();
  const askPin = usePinPrompt();
  const form = useForm({ newPassword: '' }, { newPassword: RULES.newPassword });
  const submit = form.submit(({ newPassword }) =>
    askPin({
      title: 'Confirm with your PIN',
      async submit(pin) {
        const body = { ...answer, pin, newPassword, device: thisDevice() };
        const signedIn = await api('POST /v1/auth/password-reset/finish', { body });
        toast('Password reset. Other devices are signed out.');
        close();
        signIn(signedIn);
        rememberPin(pin);
      },
    }),
  );
  return (
    <Screen footer={<Button label="Continue" needsNetwork onPress={submit} />}>
      <Intro title="Choose a new password">Saving it signs out your other devices.</Intro>
      <NewPasswordField {...form.field('newPassword')} />
      <FormError form={form} />
      <ReviewOffer title="Forgot your PIN too?" phone="" />
    </Screen>
  );
}

function ReviewOffer({ title, phone }: { title: string; phone: string }): ReactNode {
  const { replace } = useNavigator();
  return (
    <Notice title={title} message="Our staff can confirm who you are from a selfie.">
      <Button
        label="Ask for an identity review"
        variant="secondary"
        isSmall
        onPress={() => replace('IdentityReview', { phone })}
      />
    </Notice>
  );
}
