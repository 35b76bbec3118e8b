import Camera from 'lucide-react-native/icons/camera';
import Clock from 'lucide-react-native/icons/clock';
import { type ReactNode, useState } from 'react';
import { api } from '../../../api';
import type { Photo } from '../../../device/photo-types';
import { photoForm } from '../../../device/photos';
import { type ScreenProps, useNavigator } from '../../../navigation';
import {
  Button,
  FormError,
  IconTile,
  Picture,
  Screen,
  Stack,
  TextField,
  rule,
  useForm,
  usePhotoPicker,
} from '../../../ui';
import { RULES } from '../form-rules';
import { Intro, NewPasswordField, Statement } from '../parts';

export function IdentityReviewScreen({ route: { params } }: ScreenProps<'IdentityReview'>): ReactNode {
  const { replace } = useNavigator();
  const form = useForm(
    { phone: params.phone, newPhone: '', idNumber: '', newPassword: '' },
    {
      phone: rule.phone(),
      newPhone: rule.optional(rule.phone()),
      idNumber: rule.optional(RULES.idNumber),
      newPassword: RULES.newPassword,
    },
  );
  const submit = form.submit(async (body) =>
    replace('Code', {
      purpose: 'identity_review',
      challenge: await api('POST /v1/auth/identity-review', { body }),
    }),
  );
  return (
    <Screen
      hasUnsavedInput={form.isDirty}
      footer={<Button label="Send code" needsNetwork onPress={submit} />}
    >
      <Intro title="Identity review">
        Our staff compare your selfie with the one on the account. Nothing changes until they approve.
      </Intro>
      <TextField label="Phone number on the account" kind="phone" {...form.field('phone')} />
      <TextField
        label="New phone number (optional)"
        kind="phone"
        hint="Only if you lost the old one. The code goes here."
        {...form.field('newPhone')}
      />
      <TextField
        label="BVN or NIN (optional)"
        kind="digits"
        hint="The one that you verified with. It helps us decide."
        {...form.field('idNumber')}
      />
      <NewPasswordField {...form.field('newPassword')} />
      <FormError form={form} />
    </Screen>
  );
}

export function ReviewSelfieScreen({ route: { params } }: ScreenProps<'ReviewSelfie'>): ReactNode {
  const { close } = useNavigator();
  const pick = usePhotoPicker();
  const [selfie, setSelfie] = useState<Photo>();
  const [isSent, setSent] = useState(false);
  const take = async (): Promise<void> => setSelfie((await pick('selfie')) ?? selfie);

  async function send(photo: Photo): Promise<void> {
    const { challengeId } = params;
    await api('POST /v1/auth/identity-review/:challengeId/selfie', {
      params: { challengeId },
      form: await photoForm(photo),
    });
    setSent(true);
  }

  if (isSent) {
    return (
      <Screen footer={<Button label="Done" onPress={close} />}>
        <Statement icon={Clock} tone="pending" title="Your request is with our staff">
          We will text you the result. If they approve, sign in with the password that you just chose.
        </Statement>
      </Screen>
    );
  }
  return (
    <Screen
      footer={
        <>
          {selfie && <Button label="Send for review" needsNetwork onPress={() => send(selfie)} />}
          <Button
            label={selfie ? 'Take another' : 'Take a selfie'}
            variant={selfie ? 'plain' : 'primary'}
            onPress={take}
          />
        </>
      }
    >
      <Intro title="Show us your face">Face the light, with no cap or glasses.</Intro>
      <Stack grow align="center" justify="center">
        {selfie ? (
          <Picture source={selfie} label="Your selfie" width={240} />
        ) : (
          <IconTile icon={Camera} size={120} isRound />
        )}
      </Stack>
    </Screen>
  );
}
