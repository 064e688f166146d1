import { aiFeature } from './ai';
import type { AppFeature } from './AppFeature';
import { boardFeature } from './board';
import { callsFeature } from './calls';
import { chatFeature } from './chat';
import { meetFeature } from './meet';
import { peopleFeature } from './people';
import { pollsFeature } from './polls';
import { pulsesFeature } from './pulses';
import { searchFeature } from './search';
import { settingsFeature } from './settings';

/** Lower features come first, so that upper ones can use their providers. */
export const features: readonly AppFeature[] = [
  peopleFeature,
  chatFeature,
  searchFeature,
  pulsesFeature,
  pollsFeature,
  boardFeature,
  meetFeature,
  callsFeature,
  aiFeature,
  settingsFeature,
];
