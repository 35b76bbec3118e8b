import type { User } from '@naira/contract';
import { formatNairaShort } from '@naira/rules';
import type { ReactNode } from 'react';
import { useConfig } from '../../api';
import { useNavigator } from '../../navigation';
import { Button, Notice } from '../../ui';

/** Whatever limits the account just now. */
export function AccountNotice({ user }: { user: User }): ReactNode {
  const { maintenance, transfers } = useConfig();
  const { open } = useNavigator();
  const cap = formatNairaShort(transfers.unverifiedPerTransferKobo);
  return (
    <>
      {maintenance.on && <Notice tone="pending" title="Payments are paused" message={maintenance.message} />}
      {user.frozenBy && (
        <Notice tone="danger" title="Your account is frozen" message="No money can leave it.">
          {user.frozenBy === 'customer' && (
            <Button label="Lift the freeze" variant="secondary" isSmall onPress={() => open('Freeze')} />
          )}
        </Notice>
      )}
      {user.kycStatus === 'pending' && (
        <Notice
          tone="pending"
          title={user.kycSubmittedAt ? 'We are checking your identity' : 'Verify your identity'}
          message={`Until then you can send up to ${cap} at a time.`}
        >
          {!user.kycSubmittedAt && (
            <Button label="Verify now" variant="secondary" isSmall onPress={() => open('Kyc')} />
          )}
        </Notice>
      )}
      {user.kycStatus === 'rejected' && (
        <Notice
          tone="danger"
          title="We couldn't verify your identity"
          message={user.kycNote ?? 'Check your details and send them again.'}
        >
          <Button label="Try again" variant="secondary" isSmall onPress={() => open('Kyc')} />
        </Notice>
      )}
    </>
  );
}
