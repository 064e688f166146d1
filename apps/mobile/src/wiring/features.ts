import { aiFeature } from './ai';
import type { AppFeature } from './AppFeature';
import { backgroundFeature } from './background';
import { boardFeature } from './board';
import { callsFeature } from './calls';
import { chatFeature } from './chat';
import { invitationsFeature } from './invitations';
import { meetFeature } from './meet';
import { peopleFeature } from './people';
import { pollsFeature } from './polls';
import { pulsesFeature } from './pulses';
import { reportsFeature } from './reports';
import { searchFeature } from './search';
import { settingsFeature } from './settings';
import { watchFeature } from './watch';

/** Lower features come first, so that upper ones can use their providers. */
export const features: readonly AppFeature[] = [
  peopleFeature,
  chatFeature,
  searchFeature,
  pulsesFeature,
  pollsFeature,
  boardFeature,
  invitationsFeature,
  watchFeature,
  meetFeature,
  callsFeature,
  aiFeature,
  backgroundFeature,
  settingsFeature,
  reportsFeature,
];
