import pLimit from 'p-limit';
import { refuseField } from '../refuse-field.ts';

const MOST_PIXELS = 64_000_000;
const LONGEST_SIDE_PX = 1600;
const ACCEPTED_LOADERS = [
  'VipsForeignLoadJpegBuffer',
  'VipsForeignLoadPngBuffer',
  'VipsForeignLoadWebpBuffer',
];

/** Decoding takes far more memory than the file does. */
const decoding = pLimit(2);

/** Judges an image by its content and draws it afresh as a bounded JPEG, which drops location and all other metadata. */
export async function cleanPhoto(bytes: Buffer): Promise<Buffer> {
  // Loaded on first use, to keep libvips out of a node that only moves money.
  const { default: sharp } = await import('sharp');
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ACCEPTED_LOADERS });

  try {
    return await decoding(() =>
      sharp(bytes, { limitInputPixels: MOST_PIXELS, autoOrient: true })
        .resize(LONGEST_SIDE_PX, LONGEST_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
        .flatten({ background: 'white' })
        .jpeg({ quality: 82 })
        .toBuffer(),
    );
  } catch {
    const message = 'That is not a photo we can read. Use a JPEG, PNG or WebP image of up to 64 megapixels.';
    refuseField('file', message);
  }
}
