import { Button, Text } from '@mantine/core';
import type { ChatMessage } from '@naira/contract';
import { ReceiptText } from 'lucide-react';
import type { ReactNode } from 'react';
import { api } from '../../api/client.ts';
import { PrivateImage } from '../../ui/private-file.tsx';
import { describePayment } from '../../ui/transaction-panel.tsx';
import { Moment, inWords } from '../../ui/values.tsx';
import classes from './chat.module.css';

export function Message({
  message,
  onPayment,
}: {
  message: ChatMessage;
  onPayment: (id: string) => void;
}): ReactNode {
  const { threadId, senderRole, agentName, isNote, text, photoId, transaction, sentAt, state } = message;
  return (
    <article className={classes.message} data-kind={isNote ? 'note' : senderRole}>
      {transaction && (
        <Button
          variant="default"
          size="xs"
          leftSection={<ReceiptText size={14} />}
          onClick={() => onPayment(transaction.id)}
        >
          {describePayment(transaction)}
        </Button>
      )}
      {photoId && (
        <PrivateImage
          id={photoId}
          alt="Photo"
          height={160}
          load={() => api('GET /ops/v1/chats/:id/photos/:photoId', { params: { id: threadId, photoId } })}
        />
      )}
      {text && <Text>{text}</Text>}
      <Text c="dimmed" size="xs">
        {agentName && `${agentName} · `}
        <Moment at={sentAt} />
        {senderRole === 'agent' && ` · ${isNote ? 'Private note' : inWords(state)}`}
      </Text>
    </article>
  );
}
