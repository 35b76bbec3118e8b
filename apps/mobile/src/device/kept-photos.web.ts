import { eraseFile, readFile, writeFile } from './files.web';
import type { Photo } from './photo-types';

/** A browser stores only a few megabytes, so the photo is drawn smaller first. */
const LONGEST_SIDE_PX = 1400;

export async function keepPhoto(name: string, photo: Photo): Promise<void> {
  const image = await createImageBitmap(await (await fetch(photo.uri)).blob());
  const scale = Math.min(1, LONGEST_SIDE_PX / Math.max(image.width, image.height));
  const [width, height] = [Math.ceil(image.width * scale), Math.ceil(image.height * scale)];
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const brush = canvas.getContext('2d');
  if (!brush) throw new Error('The browser cannot draw');
  brush.fillStyle = 'white';
  brush.fillRect(0, 0, width, height);
  brush.drawImage(image, 0, 0, width, height);
  writeFile('document', name, canvas.toDataURL('image/jpeg', 0.75));
}

export function keptPhoto(name: string): Photo | undefined {
  const uri = readFile('document', name);
  return uri ? { uri } : undefined;
}

export function dropPhoto(name: string): void {
  eraseFile('document', name);
}
