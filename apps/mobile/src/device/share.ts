import * as Sharing from 'expo-sharing';
import { Share, type View } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { dataUriOf } from './data-uri';
import { fileAt } from './files';

/** Answers false where there is no share sheet. */
export async function openShareSheet(message: string): Promise<boolean> {
  await Share.share({ message });
  return true;
}

export async function shareFile(blob: Blob, fileName: string): Promise<void> {
  const [, base64 = ''] = (await dataUriOf(blob)).split(',');
  const file = fileAt('cache', fileName);
  file.write(base64, { encoding: 'base64' });
  await Sharing.shareAsync(file.uri, { mimeType: blob.type });
}

export async function shareViewAsImage(view: View, fileName: string): Promise<void> {
  const file = fileAt('cache', fileName);
  file.write(await captureRef(view, { format: 'png', result: 'base64' }), { encoding: 'base64' });
  await Sharing.shareAsync(file.uri, { mimeType: 'image/png', UTI: 'public.png' });
}
