import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { messageOf } from '../api';
import { writeClipboard } from '../device/clipboard';
import { openShareSheet } from '../device/share';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { LIGHT, ON_BRAND, Palette, RADIUS, SPACE } from './theme';

export function toast(message: string): void {
  Toast.show({ type: 'success', text1: message, visibilityTime: 2500 });
}

/** Takes words, or anything that was thrown. */
export function toastError(error: unknown): void {
  Toast.show({
    type: 'error',
    text1: typeof error === 'string' ? error : messageOf(error),
    visibilityTime: 5000,
  });
}

/** `copyText(token, 'Token')` says "Token copied". */
export async function copyText(text: string, what: string): Promise<void> {
  if (await writeClipboard(text)) toast(`${what} copied`);
  else toastError("Couldn't copy. Select the text and copy it yourself.");
}

/** Opens the share sheet, or copies where there is none. */
export async function shareText(text: string, what: string): Promise<void> {
  if (!(await openShareSheet(text))) await copyText(text, what);
}

function Bubble({ message, isError }: { message?: string; isError?: boolean }): ReactNode {
  if (!message) return null;
  return (
    <Palette value={ON_BRAND}>
      <Row
        role="alert"
        gap="sm"
        padding="md"
        style={{
          maxWidth: '92%',
          borderRadius: RADIUS.field,
          backgroundColor: isError ? LIGHT.danger : LIGHT.action,
        }}
      >
        <Icon icon={isError ? CircleAlert : CircleCheck} />
        <Text variant="strong">{message}</Text>
      </Row>
    </Palette>
  );
}

const BUBBLES: ToastConfig = {
  success: ({ text1, isVisible }) => <Bubble message={isVisible ? text1 : undefined} />,
  error: ({ text1, isVisible }) => <Bubble message={isVisible ? text1 : undefined} isError />,
};

export function Toasts(): ReactNode {
  return <Toast config={BUBBLES} topOffset={useSafeAreaInsets().top + SPACE.sm} />;
}
