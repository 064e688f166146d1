import type { IcePolicy } from '../../apps/server/src/calls/ice';

/** Devices on one machine or network reach each other without STUN or TURN. */
export const directCalls: IcePolicy = { relayStrangers: false, servers: () => [] };
