import type { PermissionName } from '../device/phoneState';

export const PERMISSION_WORDS: Record<PermissionName, { label: string; request: string }> = {
  location: { label: 'Location', request: 'use your location' },
  contacts: { label: 'Contacts', request: 'read your contacts' },
  notifications: { label: 'Notifications', request: 'send you notifications' },
  microphone: { label: 'Microphone', request: 'use the microphone' },
  camera: { label: 'Camera', request: 'use the camera' },
};

export const PERMISSION_NAMES = Object.keys(PERMISSION_WORDS) as PermissionName[];
