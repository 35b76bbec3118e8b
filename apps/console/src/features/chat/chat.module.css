.conversation {
  display: flex;
  flex: 1;
  gap: 16px;
  min-height: 420px;
  max-height: calc(100vh - 120px);
}
.thread {
  display: flex;
  flex: 3;
  flex-direction: column;
  min-width: 0;
  border: 1px solid var(--line);
  border-radius: 12px;
  background: var(--card);
}
.payment {
  flex: 2;
  min-width: 0;
  overflow-y: auto;
}
.head {
  padding: 10px 14px;
  border-bottom: 1px solid var(--line);
}
.reply {
  padding: 10px 14px;
  border-top: 1px solid var(--line);
}
/* Reversed, so that it opens at the newest message and stays there. */
.messages {
  display: flex;
  flex: 1;
  flex-direction: column-reverse;
  padding: 6px 14px 14px;
  overflow-y: auto;
  outline-offset: -2px;
}
.message {
  display: grid;
  gap: 4px;
  justify-items: start;
  width: fit-content;
  max-width: 85%;
  margin-top: 8px;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--page);
  overflow-wrap: anywhere;
  white-space: pre-wrap;
}
.message[data-kind='agent'] {
  margin-left: auto;
  background: var(--good-tint);
}
.message[data-kind='note'] {
  margin-left: auto;
  border: 1px dashed var(--waiting);
  background: var(--waiting-tint);
}
