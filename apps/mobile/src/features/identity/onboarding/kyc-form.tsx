import type { IdType, User } from '@naira/contract';
import { IDENTITY_HINTS, SANDBOX_IDENTITY_ENDINGS, objectToAge, parseBirthDate } from '@naira/rules';
import type { ReactNode } from 'react';
import { change, useIsSandbox } from '../../../api';
import { keepUser, useToday } from '../../../state';
import {
  Button,
  Chip,
  FormError,
  Notice,
  PhotoField,
  Screen,
  Section,
  Segmented,
  SideScroll,
  TextField,
  rule,
  toast,
  toastError,
  useForm,
} from '../../../ui';
import { RULES } from '../form-rules';
import { Intro } from '../parts';

const ID_TYPES = [
  { value: 'bvn', label: 'BVN' },
  { value: 'nin', label: 'NIN' },
] as const;
const FIRST_ID_TYPE = 'bvn' as IdType;
const WHERE_TO_FIND = {
  bvn: 'Dial *565*0# from the number that your bank knows.',
  nin: 'Dial *346#, or see your NIN slip.',
};
const TEST_ENDINGS = {
  Verifies: '7777',
  'Waits for staff': SANDBOX_IDENTITY_ENDINGS.waitsForStaff,
  'Is rejected': SANDBOX_IDENTITY_ENDINGS.rejected,
};

/** A number pad has no slash, so one is put in when the next part of the date begins. */
function withSlashes(typed: string): string {
  return typed.replace(/^(\d{2}|\d{2}\/\d{2})(\d)$/, '$1/$2');
}

interface KycFormProps {
  user: User;
  header: ReactNode;
  onSkip?: () => void;
  onVerified?: () => void;
}

export function KycForm({ user, header, onSkip, onVerified }: KycFormProps): ReactNode {
  const today = useToday();
  const isSandbox = useIsSandbox();
  const { firstName, lastName } = user;
  const form = useForm(
    { idType: FIRST_ID_TYPE, idNumber: '', birthDate: '', selfieId: '', firstName, lastName },
    {
      idType: rule.any<IdType>(),
      idNumber: RULES.idNumber,
      birthDate: rule.parsed(parseBirthDate, IDENTITY_HINTS.birthDate, (day) => objectToAge(day, today)),
      selfieId: rule.choice('Add a selfie.'),
      firstName: RULES.name,
      lastName: RULES.name,
    },
  );
  const submit = form.submit(async (body) => {
    const checked = await change('POST /v1/kyc', { body });
    keepUser(checked);
    if (checked.kycStatus === 'rejected') toastError('Check your details and try again.');
    if (checked.kycStatus !== 'verified' || !onVerified) return;
    toast('You are verified');
    onVerified();
  });
  const { idType } = form.values;
  const isRejected = user.kycStatus === 'rejected';
  // The phone's digits make each customer's test identity their own.
  const fillTestIdentity = (ending: string): void =>
    form.fill({ idNumber: user.phone.slice(-7) + ending, birthDate: '25/03/1994' });

  return (
    <Screen
      header={header}
      hasUnsavedInput={form.isDirty}
      footer={<Button label="Verify" needsNetwork onPress={submit} />}
    >
      <Intro title="Verify your identity">
        This opens your account number. It gives us no access to your other bank accounts.
      </Intro>
      {isRejected && (
        <Notice tone="danger" title="We couldn't verify you" message={user.kycNote ?? undefined} />
      )}
      <Segmented label="Type of ID" hidesLabel options={ID_TYPES} {...form.field('idType')} />
      <TextField
        label={`${idType.toUpperCase()} number`}
        kind="digits"
        hint={WHERE_TO_FIND[idType]}
        {...form.field('idNumber')}
      />
      <TextField
        label="Date of birth"
        kind="digits"
        placeholder="DD/MM/YYYY"
        {...form.field('birthDate')}
        onChange={(text) => form.set('birthDate', withSlashes(text))}
      />
      <PhotoField
        label="Selfie"
        purpose="selfie"
        hint="Face the light, with no cap or glasses."
        {...form.field('selfieId')}
      />
      {isRejected && !user.bvnLast4 && (
        <>
          <TextField label="First name" kind="name" {...form.field('firstName')} />
          <TextField label="Last name" kind="name" {...form.field('lastName')} />
        </>
      )}
      <FormError form={form} />
      {isSandbox && (
        <Section title="Sandbox test identities">
          <SideScroll>
            {Object.entries(TEST_ENDINGS).map(([label, ending]) => (
              <Chip key={label} label={label} onPress={() => fillTestIdentity(ending)} />
            ))}
          </SideScroll>
        </Section>
      )}
      {onSkip && <Button label="Do this later" variant="plain" onPress={onSkip} />}
    </Screen>
  );
}
