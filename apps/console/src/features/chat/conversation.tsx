import { useDocumentVisibility } from '@mantine/hooks';
import { type ReactNode, useEffect, useState } from 'react';
import { api } from '../../api/client.ts';
import { usePages } from '../../api/hooks.ts';
import { Empty, Loaded } from '../../ui/states.tsx';
import { ShowMore } from '../../ui/table.tsx';
import { TransactionPanel } from '../../ui/transaction-panel.tsx';
import classes from './chat.module.css';
import { Message } from './message.tsx';
import { ReplyBox } from './reply-box.tsx';
import { ThreadHead } from './thread-head.tsx';

/** A thread, with the payment that the customer last reported beside it. */
export function Conversation({ customerId }: { customerId: string }): ReactNode {
  const pages = usePages('GET /ops/v1/chats/:id/messages', { params: { id: customerId } });
  const messages = pages.data ?? [];
  const [chosenId, choose] = useState<string>();
  const paymentId = chosenId ?? messages.find((message) => message.transaction)?.transaction?.id;

  const question = messages.find((message) => message.senderRole === 'user');
  const upToId = useDocumentVisibility() === 'visible' && question?.state === 'sent' && question.id;
  useEffect(() => {
    // A failure leaves it marked unread, which is harmless.
    if (upToId)
      api('POST /ops/v1/chats/:id/read', { params: { id: customerId }, body: { upToId } }).catch(
        () => undefined,
      );
  }, [customerId, upToId]);

  const newest = messages.find((message) => !message.isNote);
  return (
    <div className={classes.conversation}>
      <div className={classes.thread}>
        {newest && <ThreadHead id={customerId} upToId={newest.id} />}
        <div className={classes.messages} role="log" aria-label="Messages" tabIndex={0}>
          <div>
            <ShowMore pages={pages} />
            <Loaded query={pages}>
              {(items) =>
                items.length > 0 ? (
                  items
                    .toReversed()
                    .map((message) => <Message key={message.id} message={message} onPayment={choose} />)
                ) : (
                  <Empty title="No messages yet" />
                )
              }
            </Loaded>
          </div>
        </div>
        <ReplyBox id={customerId} />
      </div>
      {paymentId && (
        <aside className={classes.payment} aria-label="Reported payment" tabIndex={0}>
          <TransactionPanel id={paymentId} />
        </aside>
      )}
    </div>
  );
}
