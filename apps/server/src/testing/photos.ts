import sharp from 'sharp';
import { fileForm } from './file-form.ts';

export function samplePhoto(): Promise<Buffer> {
  return sharp({ create: { width: 640, height: 480, channels: 3, background: '#4f8fbf' } })
    .png()
    .toBuffer();
}

export async function photoForm(): Promise<FormData> {
  return fileForm(await samplePhoto(), 'photo.png');
}
