import sharp from 'sharp';

export function samplePhoto(): Promise<Buffer> {
  return sharp({ create: { width: 640, height: 480, channels: 3, background: '#4f8fbf' } })
    .png()
    .toBuffer();
}

export async function photoForm(): Promise<FormData> {
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(await samplePhoto())]), 'photo.png');
  return form;
}
