import type { User } from '@naira/contract';
import { formatNairaShort } from '@naira/rules';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactNode } from 'react';
import { useConfig } from '../../../api';
import { useNavigator } from '../../../navigation';
import { useUser } from '../../../state';
import { Button, Screen } from '../../../ui';
import { Progress, Statement } from '../parts';
import { KycForm } from './kyc-form';

/** The fourth step of signing up, and later the place to finish or retry it. */
export function KycScreen(): ReactNode {
  const user = useUser();
  const navigator = useNavigator();
  if (!user) return null;

  const isOnboarding = !user.hasPin;
  const header = isOnboarding ? <Progress step={4} /> : undefined;
  const goOn = (): void => (isOnboarding ? navigator.replace('SetPin') : navigator.close());
  if (user.kycStatus === 'rejected' || !user.kycSubmittedAt) {
    return (
      <KycForm
        user={user}
        header={header}
        onSkip={isOnboarding ? goOn : undefined}
        onVerified={isOnboarding ? goOn : undefined}
      />
    );
  }
  return (
    <Screen header={header} footer={<Button label="Continue" onPress={goOn} />}>
      <Outcome user={user} />
    </Screen>
  );
}

function Outcome({ user }: { user: User }): ReactNode {
  const cap = formatNairaShort(useConfig().transfers.unverifiedPerTransferKobo);
  return user.kycStatus === 'verified' ? (
    <Statement icon={BadgeCheck} title="You are verified">
      Your account number is ready to receive money.
    </Statement>
  ) : (
    <Statement icon={Clock} tone="pending" title="We are checking your details">
      We will text you the result. Until then, other customers can pay you, and you can send up to {cap} at a
      time.
    </Statement>
  );
}
