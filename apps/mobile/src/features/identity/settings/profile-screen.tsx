import type { User } from '@naira/contract';
import { formatDay, formatPhone, fullName } from '@naira/rules';
import type { ReactNode } from 'react';
import { change } from '../../../api';
import { usePinPrompt } from '../../../checkout';
import { useNavigator } from '../../../navigation';
import { keepUser, useUser } from '../../../state';
import {
  Avatar,
  Button,
  Card,
  DetailRows,
  FormError,
  Notice,
  Screen,
  Stack,
  Text,
  TextField,
  toast,
  useForm,
} from '../../../ui';
import { RULES } from '../form-rules';

export function ProfileScreen(): ReactNode {
  const user = useUser();
  return user && <Profile user={user} />;
}

function Profile({ user }: { user: User }): ReactNode {
  const { open } = useNavigator();
  const askPin = usePinPrompt();
  const form = useForm({ email: user.email }, { email: RULES.email });
  const save = form.submit(async ({ email }) => {
    const saved = await askPin({
      title: 'Change your email',
      submit: (pin) => change('PUT /v1/me/email', { body: { email, pin } }),
    });
    if (!saved) return;
    keepUser(saved);
    form.reset({ email: saved.email });
    toast('Email changed');
  });

  return (
    <Screen
      title="Profile"
      hasUnsavedInput={form.isDirty}
      footer={form.isDirty && <Button label="Save" needsNetwork onPress={save} />}
    >
      <Stack align="center" padding="sm">
        <Avatar name={fullName(user)} size={72} />
        <Text variant="title" align="center">
          {fullName(user)}
        </Text>
      </Stack>
      <Card>
        <DetailRows
          rows={[
            { label: 'Phone number', value: formatPhone(user.phone) },
            user.bvnLast4 && { label: 'BVN or NIN', value: `•••• ${user.bvnLast4}` },
            { label: 'Joined', value: formatDay(user.createdAt) },
          ]}
        />
      </Card>
      {user.kycStatus !== 'verified' && (
        <Button
          label={
            user.kycStatus === 'pending' && user.kycSubmittedAt
              ? 'See your identity check'
              : 'Verify your identity'
          }
          variant="secondary"
          onPress={() => open('Kyc')}
        />
      )}
      <TextField
        label="Email"
        kind="email"
        hint="Receipts and security alerts go here."
        {...form.field('email')}
      />
      <FormError form={form} />
      <Notice title="New phone number?" message="Our staff move your account after checking that it is you.">
        <Button
          label="Ask for an identity review"
          variant="secondary"
          isSmall
          onPress={() => open('IdentityReview', { phone: formatPhone(user.phone) })}
        />
      </Notice>
    </Screen>
  );
}
