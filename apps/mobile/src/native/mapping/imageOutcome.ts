import type { ImagePickerResponse } from 'react-native-image-picker';
import type { ImageOutcome } from '../device';

/** The picker resolves even when it fails. */
export function toImageOutcome(response: ImagePickerResponse): ImageOutcome {
  if (response.didCancel) return { kind: 'cancelled' };
  const photo = response.assets?.[0];
  if (!photo?.base64 || !photo.type) {
    throw new Error(`The photo could not be read (${response.errorCode ?? 'empty'})`);
  }
  // iOS names JPEG by its file extension.
  const mimeType = photo.type === 'image/jpg' ? 'image/jpeg' : photo.type;
  return { kind: 'picked', base64: photo.base64, mimeType };
}
