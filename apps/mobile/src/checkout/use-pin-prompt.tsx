import { type ReactNode, useState } from 'react';
import { useIsOnline } from '../state';
import { SheetFrame, Text, usePresent } from '../ui';
import { PinEntry, isAboutPin } from './pin-entry';

interface PinPrompt<Result> {
  title: string;
  message?: string;
  /** Sends the request that needs the PIN. */
  submit: (pin: string) => Promise<Result>;
}

type Ending<Result> = { result: Result } | { error: unknown };

/**
 * Asks for the PIN for something that is not a payment. Answers what `submit` did, or undefined if the
 * sheet was closed. A wrong PIN is handled in the sheet; any other failure closes it and is thrown.
 */
export function usePinPrompt(): <Result>(prompt: PinPrompt<Result>) => Promise<Result | undefined> {
  const present = usePresent();
  return async <Result,>(prompt: PinPrompt<Result>) => {
    const ending = await present<Ending<Result>>((close) => <PinSheet {...prompt} close={close} />);
    if (ending && 'error' in ending) throw ending.error;
    return ending?.result;
  };
}

function PinSheet<Result>({
  title,
  message,
  submit,
  close,
}: PinPrompt<Result> & { close: (ending?: Ending<Result>) => void }): ReactNode {
  const isOnline = useIsOnline();
  const [isSending, setSending] = useState(false);
  async function send(pin: string): Promise<void> {
    setSending(true);
    try {
      close({ result: await submit(pin) });
    } catch (error) {
      if (isAboutPin(error)) throw error;
      close({ error });
    } finally {
      setSending(false);
    }
  }
  return (
    <SheetFrame title={title} onClose={isSending ? undefined : () => close()}>
      {message ? <Text color="secondary">{message}</Text> : null}
      <PinEntry
        onPin={send}
        disabled={!isOnline}
        prompt={isOnline ? undefined : "You're offline. Reconnect to go on."}
      />
    </SheetFrame>
  );
}
