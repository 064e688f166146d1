import { readsAs } from './readsAs';

const APP_NAME = readsAs('Hereabouts');

/** What the app itself writes where a name goes, or beside one. */
const LABELS = [
  'Deleted user',
  'Earlier participant',
  'You',
  'Host',
  'The host',
  'Co-host',
  'Admin',
  'Moderator',
].map(readsAs);

/** Whether a name could pass for the app's own voice, however it is spelt or decorated. */
export function isReservedName(name: string): boolean {
  const reading = readsAs(name);
  return reading.includes(APP_NAME) || LABELS.includes(reading);
}
