import { CAST_NAMES } from '../cast';
import type { PulseScript } from './pulseScripts';

/** The busy pulse. What waits for Maya lies a screen below where she stopped reading. */
// prettier-ignore
export const MAIN_STAGE: PulseScript = {
  draft: {
    title: 'Main stage, left side',
    description: 'Set times, lost friends, spare earplugs. Site map: https://example.org/map',
    radiusM: 500,
    lifetimeH: 3,
  },
  at: { eastM: -15 },
  creator: 'amara',
  showsHost: true,
  startedMinutesAgo: 140,
  listeners: CAST_NAMES,
  lines: [
    [139, 'amara', 'Plenty of room on the left, and the sound is great here'],
    [112, 'leo', 'Does anyone know if they’re running on time?'],
    [110, 'amara', 'About 15 minutes late, says the screen', { reply: true }],
    [77, 'noor', 'Who was that last band? The drummer was unreal', { photo: 'stage' }],
    [75, 'freya', 'Paper Lanterns! They play the lake stage tomorrow too', { reply: true }],
    [54, 'ines', 'Toilets on the left have no queue', { tip: [48, 'kofi', 'mei'] }],
    [41, 'kofi', 'I forgot my earplugs. Anyone got a spare pair?'],
    [39, 'maya', 'I do! Look for the yellow flag', { reaction: ['❤️', 'kofi', 'amara', 'leo'] }],
    [33, 'kofi', 'Got them. This crowd is the best'],
    [28, 'owen', 'Free water refill behind the big wheel, no queue', {
      reaction: ['🙏', 'leo', 'noor', 'ravi', 'zara'],
      tip: [3, 'leo', 'noor', 'hana', 'ravi', 'zara', 'emil', 'yusuf'],
    }],
    [26, 'tomas', 'The card reader at the north bar is down', { tip: [24, 'freya', 'emil', 'lucia'] }],
    [19, 'hana', 'The cider bar still takes cards', { reply: true }],
    [12, 'ravi', 'You can charge your phone at the info tent'],
    [5, 'maya', 'Is the side gate still open?'],
    [4, 'tomas', 'They’re wheeling a piano on', { reaction: ['🎉', 'freya', 'owen'] }],
    [4, 'mei', 'A real one, with candles on it'],
    [4, 'leo', 'If they open with Harbour Lights I will cry, and I don’t care who sees'],
    [3, 'yusuf', 'It’s filling up at the front, but there’s still space by the sound desk'],
    [3, 'lucia', 'Whoever has the giant inflatable duck: you are our meeting point, please don’t move'],
    [3, 'emil', 'The duck stays', { reply: true, reaction: ['😂', 'lucia', 'mei', 'noor'] }],
    [2, 'zara', 'The sunset behind the stage, look up!', { photo: 'sunset' }],
    [2, 'freya', 'Best evening of the summer'],
    [2, 'amara', 'Headliner moved to 22:15', { pin: true }],
    [1, 'owen', 'Yes, until ten', { reply: 'maya' }],
    [1, 'kofi', '@ I still owe you for the earplugs. Next drink is on me', { mention: 'maya' }],
    [1, 'amara', 'Lights are going down for the support act. Here we go!'],
  ],
};
