import type { View } from 'react-native';

export async function openShareSheet(text: string): Promise<boolean> {
  return share({ text });
}

export async function shareFile(blob: Blob, fileName: string): Promise<void> {
  if (await share({ files: [new File([blob], fileName, { type: blob.type })] })) return;
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
  URL.revokeObjectURL(href);
}

export async function shareViewAsImage(view: View, fileName: string): Promise<void> {
  // Loaded on demand, as it is a tenth of the app's size.
  const { captureRef } = await import('react-native-view-shot');
  const base64 = await captureRef(view, { format: 'png', result: 'base64' });
  const bytes = Uint8Array.from(atob(base64), (character) => character.charCodeAt(0));
  await shareFile(new Blob([bytes], { type: 'image/png' }), fileName);
}

async function share(data: ShareData): Promise<boolean> {
  if (!('canShare' in navigator) || !navigator.canShare(data)) return false;
  return navigator.share(data).then(
    () => true,
    (error: DOMException) => error.name === 'AbortError',
  );
}
