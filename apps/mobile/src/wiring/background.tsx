import { startBackground } from '../background/start';
import { StayConnectedOffer } from '../background/StayConnectedOffer';
import { StayConnectedRow } from '../background/StayConnectedRow';
import type { AppFeature } from './AppFeature';

export const backgroundFeature: AppFeature = {
  start: startBackground,
  chat: { ChatsHeader: StayConnectedOffer },
  settingsRows: { app: StayConnectedRow },
};
