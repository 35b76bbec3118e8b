import type { Photo, PhotoChoice, PhotoSource } from './photo-types';

const CAMERAS = { camera: 'environment', selfie: 'user' };

export function pickPhoto(source: PhotoSource): Promise<PhotoChoice> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
    if (source !== 'library') input.setAttribute('capture', CAMERAS[source]);
    input.oncancel = (): void => resolve('cancelled');
    input.onchange = (): void => {
      const file = input.files?.[0];
      if (!file) return resolve('cancelled');
      resolve({ uri: URL.createObjectURL(file) });
    };
    input.click();
  });
}

export async function photoForm(photo: Photo): Promise<FormData> {
  const form = new FormData();
  form.append('file', await (await fetch(photo.uri)).blob());
  return form;
}

/** A browser's file chooser needs no permission, so nothing sends a customer here. */
export function openAppSettings(): Promise<void> {
  return Promise.resolve();
}
