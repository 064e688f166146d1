import { limits } from '@hereabouts/contracts';
import { Platform } from 'react-native';
import { Dirs, FileSystem } from 'react-native-file-access';
import {
  launchCamera,
  launchImageLibrary,
  type ImagePickerResponse,
  type OptionsCommon,
} from 'react-native-image-picker';
import { PERMISSIONS, request } from 'react-native-permissions';
import type { DeviceImages } from '../device';
import { toImageOutcome, toPickedPhotos } from '../mapping/imageOutcome';
import { toPermissionState } from '../mapping/permissionState';
import type { PickedPhoto } from '../photos';
import { photoFolder } from './photoFolder';
import { photoCache } from './specs/NativePhotoCache';

/** Small enough for one bar of signal, yet a 2:1 photo still fills the server's square. */
const AVATAR_SIDE = 2 * limits.profile.avatarPixels;
const CAMERA = Platform.OS === 'ios' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.ANDROID.CAMERA;

function scaledTo(longestSide: number): OptionsCommon {
  return {
    mediaType: 'photo',
    includeBase64: true,
    maxWidth: longestSide,
    maxHeight: longestSide,
    quality: 0.8,
    // JPEG rather than HEIC, which the server cannot decode.
    assetRepresentationMode: 'compatible',
  };
}

/** Deletes the picker's own copies, which would outlast the message. */
async function takeOver(response: ImagePickerResponse): Promise<PickedPhoto[]> {
  // Any other kind of uri could be the member's original.
  const copies = response.assets?.flatMap(({ uri }) => (uri?.startsWith('file:') ? uri : [])) ?? [];
  await Promise.allSettled(copies.map(uri => FileSystem.unlink(uri)));
  return toPickedPhotos(response);
}

/** Only iOS has a library, and AppDelegate keeps this part of it out of backups. */
const LASTING = Dirs.LibraryDir ? `${Dirs.LibraryDir}/Application Support` : Dirs.DocumentDir;
const unsent = photoFolder(`${LASTING}/unsent-photos`);
const fetched = photoFolder(`${Dirs.CacheDir}/photos`);
const forSending = scaledTo(limits.photo.longestSide);

export const images: DeviceImages = {
  unsent,
  fetched,
  pick: async () => toImageOutcome(await launchImageLibrary(scaledTo(AVATAR_SIDE))),
  pickToSend: async selectionLimit =>
    takeOver(await launchImageLibrary({ ...forSending, selectionLimit })),
  async takeToSend() {
    // The picker does not ask, and on Android fails in an app whose manifest names the camera.
    if (toPermissionState(await request(CAMERA)) !== 'granted') return 'denied';
    return takeOver(await launchCamera(forSending));
  },
  async clearCache() {
    await Promise.all([photoCache.clear(), unsent.clear(), fetched.clear()]);
  },
};
