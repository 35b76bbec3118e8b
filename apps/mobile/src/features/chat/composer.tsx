import { LONGEST_CHAT_MESSAGE } from '@naira/rules';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import X from 'lucide-react-native/icons/x';
import { type ReactNode, useMemo } from 'react';
import { useSnapshot } from 'valtio';
import { keptPhoto } from '../../device/kept-photos';
import { IconButton, Picture, Row, Stack, TextField, toastError, usePhotoPicker } from '../../ui';
import { PaymentCard } from './payment-card';
import { attachPayment, attachPhoto, outgoing, queueDraft } from './queue';

const CHARACTERS_PER_LINE = 28;
const MOST_LINES = 5;

export function Composer(): ReactNode {
  const { text, photoName, transaction } = useSnapshot(outgoing, { sync: true }).draft;
  const pickPhoto = usePhotoPicker();
  const photo = useMemo(() => (photoName ? keptPhoto(photoName) : undefined), [photoName]);
  const excess = text.trim().length - LONGEST_CHAT_MESSAGE;
  const canSend = excess <= 0 && Boolean(text.trim() || photo || transaction);
  const lines = text
    .split('\n')
    .reduce((sum, line) => sum + Math.floor(line.length / CHARACTERS_PER_LINE) + 1, 0);

  async function choosePhoto(): Promise<void> {
    const chosen = await pickPhoto();
    if (chosen)
      await attachPhoto(chosen).catch(() => toastError("We couldn't attach that. Choose another photo."));
  }

  return (
    <>
      {transaction && (
        <Row gap="xs">
          <Stack grow>
            <PaymentCard transaction={transaction} />
          </Stack>
          <IconButton icon={X} label="Remove payment" onPress={() => attachPayment()} />
        </Row>
      )}
      {photo && (
        <Row gap="xs">
          <Picture source={photo} label="Attached photo" width={72} />
          <IconButton icon={X} label="Remove photo" onPress={() => attachPhoto()} />
        </Row>
      )}
      <Row gap="xs">
        <IconButton icon={ImagePlus} label="Attach a photo" color="secondary" onPress={choosePhoto} />
        <Stack grow>
          <TextField
            label="Message"
            hidesLabel
            multiline
            numberOfLines={Math.min(lines, MOST_LINES)}
            placeholder={transaction ? 'What went wrong?' : 'Write a message'}
            value={text}
            error={excess > 0 ? `That is ${excess} characters too long. Send it in two parts.` : undefined}
            onChange={(typed) => void (outgoing.draft.text = typed)}
          />
        </Stack>
        <IconButton
          icon={SendHorizontal}
          label="Send message"
          color="action"
          size={24}
          disabled={!canSend}
          onPress={() => queueDraft(text)}
        />
      </Row>
    </>
  );
}
