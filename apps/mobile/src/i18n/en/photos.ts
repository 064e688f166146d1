import { limits, type photoErrors } from '@hereabouts/contracts';
import type { ErrorWords } from '../errorWords';

export const photos = {
  photo: 'Photo',
  library: 'Photos',
  camera: 'Camera',
  cameraOff: "To take a photo, allow the camera in your phone's settings.",
  notAttached: "That photo couldn't be opened or saved. Choose another, or free some space.",
  tooMany: 'You can send {{most}} photos at a time.',
  remove: 'Remove photo {{number}}',
  mine: 'Your photo',
  theirs: 'Photo from {{name}}',
  status: {
    closed: 'Show photo',
    loading: 'Loading',
    offline: 'Waiting for a signal',
    failed: 'Try again',
    gone: 'Photo not available',
  },
  sending: 'Sending {{percent}}%',
  finishing: 'Sending',
  zoomIn: 'Zoom in',
  zoomOut: 'Zoom out',
  allow: 'Allow photos',
  allowHint: 'They stay blurred until tapped',
  errors: {
    photos_off: 'Photos are switched off in this pulse.',
    photo_unreadable: "That file isn't a picture that can be sent.",
    photo_missing: "The photo didn't arrive. Send it again.",
    photo_limit: `You can send ${limits.photo.perDay} photos a day.`,
  } satisfies ErrorWords<typeof photoErrors>,
} as const;
