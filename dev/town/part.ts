import { conversationEndpoints, type Conversation } from '@hereabouts/contracts';
import type { CastName } from './cast';
import type { Member } from './member';

export type Cast = Record<CastName, Member>;

/** Something that people did. It is acted out with the server's clock set back that far. */
export interface Happening {
  minutesAgo: number;
  act: () => Promise<unknown>;
}

/** Looks at the town as it is now, and tells what must have happened for its part to be there. */
export type TownPart = (cast: Cast) => Promise<Happening[]>;

/** Latest first. */
export async function conversationsOf(member: Member): Promise<Conversation[]> {
  return (await member.call(conversationEndpoints.list)).items;
}
