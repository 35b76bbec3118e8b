import type { Photo, PhotoChoice, PhotoSource } from './photo-types';

const CAMERAS = { camera: 'environment', selfie: 'user' };
const chosenFiles = new Map<string, File>();

export function pickPhoto(source: PhotoSource): Promise<PhotoChoice> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    if (source !== 'library') input.setAttribute('capture', CAMERAS[source]);
    input.oncancel = (): void => resolve('cancelled');
    input.onchange = (): void => {
      const file = input.files?.[0];
      if (!file) return resolve('cancelled');
      const uri = URL.createObjectURL(file);
      chosenFiles.set(uri, file);
      resolve({ uri });
    };
    input.click();
  });
}

export function photoForm(photo: Photo): Promise<FormData> {
  const file = chosenFiles.get(photo.uri);
  if (!file) return Promise.reject(new Error('The browser no longer holds this photo'));
  const form = new FormData();
  form.append('file', file);
  return Promise.resolve(form);
}

/** A browser's file chooser needs no permission, so nothing sends a customer here. */
export function openAppSettings(): Promise<void> {
  return Promise.resolve();
}
