import { type ReactNode, useCallback, useId } from 'react';
import { Button } from './button';
import { SheetFrame } from './sheet';
import { usePlaceSheet } from './sheet-host';
import { Text } from './text';

type Present = <Answer>(
  render: (close: (answer?: Answer) => void) => ReactNode,
) => Promise<Answer | undefined>;

/** Shows a `SheetFrame` from a handler, and answers what it was closed with. */
export function usePresent(): Present {
  const place = usePlaceSheet();
  const key = useId();
  return useCallback<Present>(
    (render) =>
      new Promise((resolve) => {
        place(
          key,
          render((answer) => {
            place(key);
            resolve(answer);
          }),
        );
      }),
    [key, place],
  );
}

interface Question {
  title: string;
  message: string;
  /** The button that goes ahead, named by what it does. */
  action: string;
  cancel?: string;
  isDanger?: boolean;
}

/** `if (await confirm({ title, message, action })) …` */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const present = usePresent();
  return async ({ title, message, action, cancel = 'Cancel', isDanger }) => {
    const answer = await present<boolean>((close) => (
      <SheetFrame
        title={title}
        onClose={() => close()}
        footer={
          <>
            <Button label={action} variant={isDanger ? 'danger' : 'primary'} onPress={() => close(true)} />
            <Button label={cancel} variant="plain" onPress={() => close()} />
          </>
        }
      >
        <Text color="secondary">{message}</Text>
      </SheetFrame>
    ));
    return answer === true;
  };
}
