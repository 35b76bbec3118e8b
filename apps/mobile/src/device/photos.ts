import { File } from 'expo-file-system';
import { Linking } from 'react-native';
import ImagePicker, { type Options } from 'react-native-image-crop-picker';
import type { Photo, PhotoChoice, PhotoSource } from './photo-types';

/** Small enough to send on a weak connection, and sharp enough to read an ID. */
const SIZE = {
  mediaType: 'photo',
  forceJpg: true,
  compressImageMaxWidth: 1600,
  compressImageMaxHeight: 1600,
  compressImageQuality: 0.8,
} satisfies Options;

export async function pickPhoto(source: PhotoSource): Promise<PhotoChoice> {
  try {
    const { path } = await (source === 'library'
      ? ImagePicker.openPicker(SIZE)
      : ImagePicker.openCamera({ ...SIZE, useFrontCamera: source === 'selfie' }));
    return { uri: path.startsWith('/') ? `file://${path}` : path };
  } catch (error) {
    const { code } = error as { code?: string };
    if (code === 'E_PICKER_CANCELLED') return 'cancelled';
    if (code === 'E_NO_CAMERA_PERMISSION' || code === 'E_NO_LIBRARY_PERMISSION') return 'denied';
    throw error;
  }
}

export function photoForm(photo: Photo): Promise<FormData> {
  const form = new FormData();
  form.append('file', new File(photo.uri));
  return Promise.resolve(form);
}

export function openAppSettings(): Promise<void> {
  return Linking.openSettings();
}
