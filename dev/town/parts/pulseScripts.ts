import type { PulseChoices } from '@hereabouts/contracts';
import type { CastName } from '../cast';
import type { Offset } from '../places';
import type { Line } from '../talk';
import { MAIN_STAGE } from './mainStage';

export interface PulseScript {
  draft: PulseChoices;
  /** From the town's centre. */
  at: Offset;
  creator: CastName;
  showsHost?: true;
  startedMinutesAgo: number;
  /** Those who join and say nothing. */
  listeners: CastName[];
  /** The last one sets the stage, since a pulse fades two quiet hours after it. */
  lines: Line[];
  /** It is meant to be found faded, so a faded copy is not replaced. */
  faded?: true;
}

const lively: PulseScript[] = [
  {
    draft: {
      title: 'Shuttle bus',
      description: 'Sharing the wait for the last one',
      radiusM: 500,
      lifetimeH: 3,
    },
    at: { northM: -60 },
    creator: 'maya',
    startedMinutesAgo: 4,
    listeners: [],
    lines: [],
  },
  {
    draft: {
      title: 'Swim in the lake',
      description: 'The water is warm today',
      radiusM: 1000,
      lifetimeH: 3,
    },
    at: { northM: -350, eastM: -480 },
    creator: 'callum',
    startedMinutesAgo: 70,
    listeners: [],
    lines: [
      [68, 'callum', 'The lifeguard is here until sunset'],
      [44, 'ada', 'Is there somewhere to leave a bag?'],
      [31, 'piotr', 'Lockers by the boathouse, bring a coin', { reply: true }],
    ],
  },
  {
    draft: {
      title: 'Ride back to the city',
      description: 'Sharing taxis after the last set',
      radiusM: 5000,
      lifetimeH: 6,
    },
    at: { northM: -300 },
    creator: 'freya',
    startedMinutesAgo: 95,
    listeners: ['tomas', 'noor', 'kofi'],
    lines: [
      [94, 'freya', 'Two of us going to King’s Cross afterwards, two seats free'],
      [82, 'owen', 'I’ll take one if it’s still going', { reaction: ['👍', 'freya'] }],
      [70, 'ines', 'Any chance of a lift home, south of the river?'],
      [
        64,
        'leo',
        'I’m driving to Peckham with three free seats. South gate at 23:30',
        { reply: true, reaction: ['🙏', 'ines', 'noor'] },
      ],
      [52, 'ines', 'Perfect, save me one'],
    ],
  },
  {
    draft: {
      title: 'Lost and found',
      description: 'Handed-in things go to the tent at the east gate',
      radiusM: 1000,
      lifetimeH: 12,
    },
    at: { northM: 120, eastM: 440 },
    creator: 'amara',
    startedMinutesAgo: 200,
    listeners: ['freya'],
    lines: [
      [198, 'amara', 'Found: keys on a green frog keyring, near the ferris wheel'],
      [150, 'leo', 'Those are mine! On my way', { reaction: ['🎉', 'amara', 'freya'] }],
      [88, 'sofie', 'Any water on this side of the field?'],
      [85, 'freya', 'Taps next to the first aid tent', { reply: true }],
      [63, 'hana', 'Has anyone seen a denim jacket with a sunflower patch?'],
      [22, 'owen', 'There’s one hanging on the fence by the cider bar', { reply: true }],
    ],
  },
  {
    draft: {
      title: 'Canal market finds',
      description: 'What’s good, and what’s sold out',
      radiusM: 500,
      lifetimeH: 6,
    },
    at: { northM: 60, eastM: 2080 },
    creator: 'ines',
    startedMinutesAgo: 60,
    listeners: ['owen'],
    lines: [
      [58, 'ines', 'The record stall under the bridge has a £2 crate'],
      [31, 'noor', 'Cardamom buns are gone, but more are coming out soon'],
      [11, 'kofi', 'Is the bike repair boat here today?'],
    ],
  },
];

const goingQuiet: PulseScript = {
  draft: {
    title: 'Taco truck queue',
    description: 'How long is it right now?',
    radiusM: 500,
    lifetimeH: 3,
  },
  at: { northM: 90, eastM: 120 },
  creator: 'leo',
  startedMinutesAgo: 135,
  listeners: ['priya', 'hana', 'freya'],
  lines: [
    [134, 'leo', 'Is it worth joining now, or should I wait?'],
    [130, 'noor', 'About ten minutes from the flag'],
    [118, 'kofi', 'The mushroom ones are the best food here', { reaction: ['👍', 'noor'] }],
    [102, 'leo', 'Confirmed. Mild or hot salsa next time?'],
  ],
};

const lastMinutes: PulseScript = {
  draft: {
    title: 'Picnic on the hill',
    description: 'Bring a blanket',
    radiusM: 1000,
    lifetimeH: 3,
  },
  at: { northM: 600, eastM: -600 },
  creator: 'owen',
  startedMinutesAgo: 150,
  listeners: ['noor'],
  lines: [
    [149, 'owen', 'You can see both stages from up here'],
    [137, 'ines', 'Coming up with strawberries', { reaction: ['❤️', 'owen'] }],
    [115, 'freya', 'We’re heading down. The spot under the tree is free'],
  ],
};

const faded: PulseScript = {
  draft: {
    title: 'Yoga by the lake',
    description: 'All levels, no mat needed',
    radiusM: 500,
    lifetimeH: 1,
  },
  at: { northM: -150, eastM: -250 },
  creator: 'noor',
  startedMinutesAgo: 400,
  listeners: ['jonas', 'kofi'],
  faded: true,
  lines: [
    [399, 'noor', 'Starting in ten minutes, by the willow'],
    [395, 'priya', 'Is it all right for complete beginners?'],
    [394, 'noor', 'Most of us are!', { reply: true }],
    [338, 'amara', 'A goose joined for the last pose', { reaction: ['😂', 'maya', 'priya'] }],
    [331, 'maya', 'That was lovely. Same again tomorrow?'],
  ],
};

export const PULSES = [MAIN_STAGE, ...lively, goingQuiet, lastMinutes, faded];
