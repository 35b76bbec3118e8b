import { formatNairaShort } from '@naira/rules';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { useConfig } from '../../api';
import { Button, Card, IconButton, Row, Stack, Text, copyText, shareText } from '../../ui';

export function InviteCard({ referralCode }: { referralCode: string }): ReactNode {
  const { commissionKobo, qualifyingKobo } = useConfig().referrals;
  const invitation = `I use Naira Wallet to send money, pay bills and save. Join with my referral code: ${referralCode}`;
  return (
    <Card>
      <Stack gap="xs">
        <Text variant="heading" role="heading">
          Earn {formatNairaShort(commissionKobo)} for each friend
        </Text>
        <Text color="secondary">
          They sign up with your code, verify their identity, and make a transfer or pay a bill of{' '}
          {formatNairaShort(qualifyingKobo)} or more.
        </Text>
      </Stack>
      <Card isInset>
        <Row>
          <Stack gap="none" grow>
            <Text variant="caption">Your referral code</Text>
            <Text variant="title" selectable style={{ letterSpacing: 2 }}>
              {referralCode}
            </Text>
          </Stack>
          <IconButton
            icon={Copy}
            color="action"
            label="Copy referral code"
            onPress={() => copyText(referralCode, 'Referral code')}
          />
        </Row>
      </Card>
      <Button
        label="Share invitation"
        icon={Share2}
        variant="secondary"
        onPress={() => shareText(invitation, 'Invitation')}
      />
    </Card>
  );
}
