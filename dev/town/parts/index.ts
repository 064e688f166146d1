import type { TownPart } from '../part';
import { calls } from './calls';
import { chats } from './chats';
import { polls } from './polls';
import { pulses } from './pulses';

export const townParts: TownPart[] = [chats, calls, polls, pulses];
