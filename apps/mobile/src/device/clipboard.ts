import * as Clipboard from 'expo-clipboard';

export async function writeClipboard(text: string): Promise<boolean> {
  return Clipboard.setStringAsync(text);
}

/** Empty when the clipboard is, or when the customer does not allow reading it. */
export async function readClipboard(): Promise<string> {
  return Clipboard.getStringAsync().catch(() => '');
}
