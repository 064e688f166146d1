import { limits } from '@hereabouts/contracts';
import { launchImageLibrary } from 'react-native-image-picker';
import type { DeviceImages } from '../device';
import { toImageOutcome } from '../mapping/imageOutcome';
import { photoCache } from './specs/NativePhotoCache';

/** Small enough for one bar of signal, yet a 2:1 photo still fills the server's square. */
const LONGEST_SIDE = 2 * limits.profile.avatarPixels;

export const images: DeviceImages = {
  async pick() {
    const response = await launchImageLibrary({
      mediaType: 'photo',
      includeBase64: true,
      maxWidth: LONGEST_SIDE,
      maxHeight: LONGEST_SIDE,
      quality: 0.8,
      // JPEG rather than HEIC, which the server cannot decode.
      assetRepresentationMode: 'compatible',
    });
    return toImageOutcome(response);
  },
  clearCache: () => photoCache.clear(),
};
