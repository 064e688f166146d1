import { doNothing, type StandIns } from '../registry';

/** Enough to ring. The browser journeys cover a call's sound and picture. */
export const callModules: StandIns = {
  InCallManager: { startRingtone: doNothing, stopRingtone: doNothing },
  WebRTCModule: { addListener: doNothing, removeListeners: doNothing },
};
