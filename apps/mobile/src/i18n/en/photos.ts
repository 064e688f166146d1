import { limits, type photoErrors } from '@hereabouts/contracts';
import type { ErrorWords } from '../errorWords';

export const photos = {
  photo: 'Photo',
  library: 'Photo library',
  camera: 'Camera',
  cameraOff: "Allow the camera in your phone's settings to take a photo.",
  notAttached: "That photo couldn't be read or kept on this phone. Try another.",
  attached: 'Photo ready to send',
  attachedHint: 'Where and when it was taken is left out.',
  caption: 'Add a caption',
  remove: 'Remove photo',
  show: 'Show photo',
  open: 'Photo from {{name}}',
  loading: 'Loading photo',
  retry: 'Tap to try again',
  gone: 'Photo no longer available',
  sending: 'Sending {{percent}}%',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  allow: 'Allow photos',
  allowHint: 'They stay blurred until tapped.',
  errors: {
    photos_off: 'Photos are switched off here.',
    photo_unreadable: "That file isn't a picture that can be sent.",
    photo_missing: "The photo didn't arrive.",
    photo_limit: `You can send ${limits.photo.perDay} photos a day.`,
  } satisfies ErrorWords<typeof photoErrors>,
} as const;
