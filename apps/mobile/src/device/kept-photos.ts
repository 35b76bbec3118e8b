import { File } from 'expo-file-system';
import { fileAt } from './files';
import type { Photo } from './photo-types';

/** Copies a photo to where it survives a restart, until it is dropped or the customer logs out. */
export function keepPhoto(name: string, photo: Photo): Promise<void> {
  return new File(photo.uri).copy(fileAt('document', `${name}.jpg`));
}

export function keptPhoto(name: string): Photo | undefined {
  const file = fileAt('document', `${name}.jpg`);
  return file.exists ? { uri: file.uri } : undefined;
}

export function dropPhoto(name: string): void {
  const file = fileAt('document', `${name}.jpg`);
  if (file.exists) file.delete();
}
