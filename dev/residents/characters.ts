import type { CardDetails } from '@hereabouts/contracts';
import type { CastName } from '../town/cast';

export interface Character {
  /** Without one they are met only in pulses. */
  card?: CardDetails;
  /** They wave at each new card. */
  forward?: boolean;
  /** Where they propose to meet, if nobody has by their second answer. */
  place: string;
  /** Their answers in turn. After the last they only read. */
  lines: string[];
}

/** With two lines of their own, that makes the five after which Keep in touch is offered. */
const LAST_LINES = [
  'It’s packed. Hold up our sign and I’ll spot you.',
  'And do tell a friend where you’ll be. I always do.',
  'I’d be glad to keep in touch, if you would.',
];

export const PASSER_BY: Character = {
  place: 'The info tent',
  lines: [
    'Oh, hello again! Glad you waved.',
    'I’m around for a while yet. How about this?',
    ...LAST_LINES,
  ],
};

export const CHARACTERS: Partial<Record<CastName, Character>> = {
  hana: {
    card: {
      intent: 'food',
      interests: ['liveMusic', 'film'],
      languages: ['en', 'ja'],
      line: 'First night in town, hunting for dumplings',
      ageBand: '25-34',
    },
    place: 'Night market, north gate',
    lines: [
      'Yes please, I’m starving 🥟',
      'I hear the night market is good. Shall we?',
      ...LAST_LINES,
    ],
  },
  tomas: {
    card: {
      intent: 'walk',
      interests: ['photography', 'running'],
      languages: ['es', 'en'],
      line: 'Heading to the river before the last set',
      ageBand: '35-44',
    },
    place: 'The footbridge by the lake',
    lines: [
      '¡Hola! The light is lovely just now.',
      'We could start from the footbridge?',
      ...LAST_LINES,
    ],
  },
  leo: {
    card: {
      intent: 'music',
      interests: ['liveMusic', 'dancing'],
      languages: ['it', 'en'],
      line: 'My friends left early and the night is young',
    },
    forward: true,
    place: 'Second stage, by the sound desk',
    lines: [
      'Brilliant! Who have you seen so far?',
      'The second stage is where it’s at.',
      ...LAST_LINES,
    ],
  },
  noor: {
    card: {
      intent: 'coffee',
      interests: ['books', 'art', 'travel'],
      languages: ['ar', 'en', 'fr'],
      line: 'Need a sit-down and a flat white',
    },
    place: 'The coffee cart at the east entrance',
    lines: ['Hi! My feet have given up.', 'There’s a cart with actual chairs.', ...LAST_LINES],
  },
  freya: {
    ...PASSER_BY,
    card: { intent: 'anything', interests: ['games', 'hiking'], languages: ['sv', 'en'], line: '' },
    lines: ['Hej! What did you have in mind?', 'Easiest to meet somewhere obvious.', ...LAST_LINES],
  },
};
