import { Button, FileButton, Group, Stack, Textarea } from '@mantine/core';
import { getHotkeyHandler } from '@mantine/hooks';
import { ImagePlus, Lock } from 'lucide-react';
import { type ReactNode, useRef, useState } from 'react';
import { api, formOf } from '../../api/client.ts';
import { useAction } from '../../api/hooks.ts';
import { ErrorNotice } from '../../ui/states.tsx';
import classes from './chat.module.css';

export function ReplyBox({ id }: { id: string }): ReactNode {
  const params = { id };
  const [text, setText] = useState('');
  // Sending the same thing again after a lost answer reuses its id, so the customer gets it once.
  const attempt = useRef({ key: '', clientId: '' });

  const send = useAction(async (isNote: boolean) => {
    const key = `${isNote} ${text}`;
    if (attempt.current.key !== key) attempt.current = { key, clientId: crypto.randomUUID() };
    await api('POST /ops/v1/chats/:id/messages', {
      params,
      body: { clientId: attempt.current.clientId, text, isNote },
    });
    attempt.current.key = '';
    setText('');
  });
  const sendPhoto = useAction(async (file: File) => {
    const photo = await api('POST /ops/v1/chats/:id/photos', { params, form: formOf(file) });
    await api('POST /ops/v1/chats/:id/messages', {
      params,
      body: { clientId: crypto.randomUUID(), text: '', photoId: photo.id },
    });
  });
  const isStopped = text.trim() === '' || send.isPending;

  return (
    <Stack className={classes.reply} gap="xs">
      <ErrorNotice error={send.error ?? sendPhoto.error} />
      <Textarea
        aria-label="Reply or note"
        placeholder="Write a reply. Ctrl+Enter sends it."
        autosize
        minRows={2}
        maxRows={8}
        readOnly={send.isPending}
        value={text}
        onChange={(event) => setText(event.target.value)}
        onKeyDown={getHotkeyHandler([['mod+Enter', (): void => void (isStopped || send.mutate(false))]])}
      />
      <Group gap="xs">
        <FileButton
          key={sendPhoto.submittedAt}
          accept="image/jpeg,image/png,image/webp"
          onChange={(file) => file && sendPhoto.mutate(file)}
        >
          {(button) => (
            <Button
              {...button}
              variant="default"
              size="xs"
              mr="auto"
              leftSection={<ImagePlus size={14} />}
              loading={sendPhoto.isPending}
            >
              Send a photo
            </Button>
          )}
        </FileButton>
        <Button
          variant="default"
          size="xs"
          leftSection={<Lock size={14} />}
          disabled={isStopped}
          onClick={() => send.mutate(true)}
        >
          Save as private note
        </Button>
        <Button size="xs" disabled={isStopped} onClick={() => send.mutate(false)}>
          Reply
        </Button>
      </Group>
    </Stack>
  );
}
