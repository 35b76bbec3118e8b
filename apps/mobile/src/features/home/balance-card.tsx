import type { Wallet } from '@naira/contract';
import { formatAccountNumber } from '@naira/rules';
import Copy from 'lucide-react-native/icons/copy';
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsSandbox } from '../../api';
import { toggleBalance, useIsBalanceHidden, useIsOnline, useWallet } from '../../state';
import {
  Card,
  HeroCard,
  IconButton,
  Money,
  Row,
  SPACE,
  Skeleton,
  Stack,
  Text,
  copyText,
  shareText,
} from '../../ui';
import { PlayMoney } from './play-money';

export function BalanceCard(): ReactNode {
  const wallet = useWallet();
  const isHidden = useIsBalanceHidden();
  const isOnline = useIsOnline();
  const isSandbox = useIsSandbox();
  return (
    <HeroCard>
      <Stack gap="xs">
        <Row gap="none" wrap style={styles.labelRow}>
          <Text variant="caption" maxFontSizeMultiplier={1.4}>
            {isOnline ? 'Main balance' : 'Last known balance'}
          </Text>
          <IconButton
            icon={isHidden ? EyeOff : Eye}
            size={16}
            color="secondary"
            label={isHidden ? 'Show balance' : 'Hide balance'}
            onPress={toggleBalance}
          />
          <Row justify="end" style={styles.tag}>
            {isSandbox && <PlayMoney />}
          </Row>
        </Row>
        {wallet ? (
          <Money variant="display" amountKobo={wallet.balanceKobo} isHidden={isHidden} testID="balance" />
        ) : (
          <Skeleton height={42} width="60%" />
        )}
      </Stack>
      {wallet ? <Account wallet={wallet} /> : <Skeleton height={60} />}
    </HeroCard>
  );
}

function Account({ wallet: { accountNumber, accountName, bankName } }: { wallet: Wallet }): ReactNode {
  return (
    <Card isInset>
      {accountNumber ? (
        <Row gap="none" style={styles.account}>
          <Stack gap="none" grow>
            <Text variant="caption">{bankName}</Text>
            <Text variant="strong" maxFontSizeMultiplier={1.6} selectable testID="account-number">
              {formatAccountNumber(accountNumber)}
            </Text>
          </Stack>
          <IconButton
            icon={Copy}
            size={18}
            label="Copy account number"
            onPress={() => copyText(accountNumber, 'Account number')}
          />
          <IconButton
            icon={Share2}
            size={18}
            label="Share account details"
            onPress={() => shareText([accountNumber, bankName, accountName].join('\n'), 'Account details')}
          />
        </Row>
      ) : (
        <Text variant="caption">Your account number will appear here once your identity is verified.</Text>
      )}
    </Card>
  );
}

// Icon buttons are larger than they look, so their rows give the difference back.
const styles = StyleSheet.create({
  labelRow: { marginVertical: -SPACE.md },
  tag: { flexGrow: 1 },
  account: { marginVertical: -SPACE.xs, marginRight: -SPACE.sm },
});
