import type { Transaction } from '@naira/contract';
import { fullName } from '@naira/rules';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactNode, useRef, useState } from 'react';
import { View } from 'react-native';
import { useIsSandbox } from '../../api';
import { shareViewAsImage } from '../../device/share';
import { useUser } from '../../state';
import { Button, Row, SPACE, Sheet, StatusBadge, SwitchRow, Text } from '../../ui';
import { LIGHT, Palette } from '../../ui/theme';
import { ReceiptDetails, ReceiptHead } from './receipt-parts';
import { Secrets, secretsOf } from './secrets';

/** Shows exactly the picture that will be sent. Tokens and PINs are worth money, so they stay out unless chosen. */
export function ShareSheet({
  transaction,
  onClose,
}: {
  transaction: Transaction;
  onClose: () => void;
}): ReactNode {
  const picture = useRef<View>(null);
  const user = useUser();
  const isSandbox = useIsSandbox();
  const [showsSecrets, setShowsSecrets] = useState(false);
  const [secret] = secretsOf(transaction);

  async function share(): Promise<void> {
    if (picture.current)
      await shareViewAsImage(picture.current, `receipt-${transaction.verificationCode}.png`);
    onClose();
  }

  const footer = (
    <>
      {secret && (
        <SwitchRow
          title={secret.kind === 'PIN' ? 'Include the PINs' : 'Include the token'}
          subtitle="Anyone who sees the picture can use it."
          value={showsSecrets}
          onChange={setShowsSecrets}
        />
      )}
      <Button label="Share image" icon={Share2} onPress={share} />
    </>
  );
  return (
    <Sheet isOpen title="Share receipt" onClose={onClose} footer={footer}>
      <Palette value={LIGHT}>
        <View
          ref={picture}
          collapsable={false}
          testID="shared-receipt"
          style={{ backgroundColor: LIGHT.page, padding: SPACE.lg, gap: SPACE.md }}
        >
          <Row justify="between" gap="xs" wrap>
            <Text variant="strong" color="action">
              Naira Wallet
            </Text>
            {isSandbox && <StatusBadge label="Sandbox: play money" tone="pending" />}
          </Row>
          <ReceiptHead transaction={transaction} />
          {showsSecrets && <Secrets transaction={transaction} />}
          <ReceiptDetails transaction={transaction} ownerName={user ? fullName(user) : undefined} />
        </View>
      </Palette>
    </Sheet>
  );
}
