import { toByteArray } from 'base64-js';
import type { ImagePickerResponse } from 'react-native-image-picker';
import type { ImageOutcome } from '../device';
import type { PickedPhoto } from '../photos';

function unreadable({ errorCode }: ImagePickerResponse): Error {
  return new Error(`The photo could not be read (${errorCode ?? 'empty'})`);
}

/** The picker resolves even when it fails. */
export function toImageOutcome(response: ImagePickerResponse): ImageOutcome {
  if (response.didCancel) return { kind: 'cancelled' };
  const photo = response.assets?.[0];
  if (!photo?.base64 || !photo.type) throw unreadable(response);
  // iOS names JPEG by its file extension.
  const mimeType = photo.type === 'image/jpg' ? 'image/jpeg' : photo.type;
  return { kind: 'picked', base64: photo.base64, mimeType };
}

export function toPickedPhotos(response: ImagePickerResponse): PickedPhoto[] {
  if (response.didCancel) return [];
  if (!response.assets?.length) throw unreadable(response);
  return response.assets.map(({ base64, width = 0, height = 0 }) => {
    if (!base64 || width <= 0 || height <= 0) throw unreadable(response);
    return { bytes: toByteArray(base64), width, height };
  });
}
