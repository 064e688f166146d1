import type { TownPart } from '../part';
import { chats } from './chats';
import { pulses } from './pulses';

export const townParts: TownPart[] = [chats, pulses];
