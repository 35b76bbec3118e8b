import { parsePaymentText } from '@naira/rules';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import { type ReactNode, useState } from 'react';
import { readClipboard } from '../../device/clipboard';
import type { Slots } from '../../navigation';
import { Button, Card, Icon, Row, Sheet, Stack, Text, TextField } from '../../ui';

const UNREADABLE =
  "We couldn't find one clear account number. Keep only the part with the 10 digits and the bank.";

/** The clipboard is read only on a tap, and the message never leaves the phone. */
export function PasteCard({ draft, fill }: Slots['sendFormTop']): ReactNode {
  const [pastedNumber, setPastedNumber] = useState<string>();
  const [message, setMessage] = useState<{ text: string; error?: string }>();

  function read(text: string): void {
    const found = parsePaymentText(text);
    setMessage(found ? undefined : { text, error: text.trim() ? UNREADABLE : undefined });
    if (!found) return;
    setPastedNumber(found.accountNumber);
    // A bank chosen for another account must not stay beside this one.
    fill({ bankCode: found.accountNumber === draft.accountNumber ? draft.bankCode : '', ...found });
  }

  const isFilled = pastedNumber !== undefined && pastedNumber === draft.accountNumber;
  return (
    <>
      <Card isList onPress={async () => read(await readClipboard())}>
        <Row style={{ minHeight: 52 }}>
          <Icon icon={ClipboardPaste} color="action" />
          <Stack gap="none" grow>
            <Text variant="strong" color="action">
              Paste account details
            </Text>
            <Text variant="caption" aria-live="polite">
              {isFilled ? whatToCheck(draft) : 'From WhatsApp, SMS or anywhere'}
            </Text>
          </Stack>
        </Row>
      </Card>
      <Sheet
        isOpen={message !== undefined}
        title="Paste account details"
        onClose={() => setMessage(undefined)}
        footer={
          <Button
            label="Fill in the form"
            disabled={!message?.text.trim()}
            onPress={() => read(message?.text ?? '')}
          />
        }
      >
        <TextField
          label="Message"
          multiline
          placeholder="0123456789 GTBank 5k"
          hint="Copy the message with the account details, then paste it here."
          value={message?.text ?? ''}
          error={message?.error}
          onChange={(text) => setMessage({ text })}
        />
      </Sheet>
    </>
  );
}

function whatToCheck({ bankCode, amountKobo }: Slots['sendFormTop']['draft']): string {
  if (!bankCode) return 'Filled in. Choose the bank, then check the name.';
  return amountKobo
    ? 'Filled in. Check the name and amount.'
    : 'Filled in. Check the name and enter the amount.';
}
