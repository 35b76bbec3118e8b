import { join } from 'node:path';
import sharp from 'sharp';
import { LOOKS } from './looks.ts';

const STOPS = ['home', 'send-filled', 'send-pin', 'receipt-token', 'vault'];
const GROUND = '#DDE4DF';
const GAP = 24;
const { width, height } = LOOKS.light;
const CORNERS = Buffer.from(
  `<svg width="${width}" height="${height}"><rect width="${width}" height="${height}" rx="28"/></svg>`,
);

/** Sets five of the tour's screenshots side by side, for the README. */
export async function drawStrip(folder: string, path: string): Promise<void> {
  const phones = await Promise.all(
    STOPS.map(async (stop, index) => ({
      input: await sharp(join(folder, `${stop}.light.png`))
        .composite([{ input: CORNERS, blend: 'dest-in' }])
        .toBuffer(),
      left: GAP + index * (width + GAP),
      top: GAP,
    })),
  );
  const size = { width: GAP + STOPS.length * (width + GAP), height: height + 2 * GAP };
  await sharp({ create: { ...size, channels: 3, background: GROUND } })
    .composite(phones)
    .png({ compressionLevel: 9 })
    .toFile(path);
}
