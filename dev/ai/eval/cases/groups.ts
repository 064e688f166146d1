import type { DraftCase } from '../case';

export const busyGroups: DraftCase[] = [
  {
    kind: 'group',
    title: 'Camping',
    target: 1,
    chat: [
      'Jonas: Car is packed',
      'Noor: Sam, did you bring the gas stove?',
      'Lena: I have marshmallows',
      'Jonas: Lena, are you at the station?',
      'Lena: two minutes',
    ],
  },
  {
    kind: 'pulse',
    title: 'Main stage, left side',
    target: 1,
    chat: [
      'Me: I have spare earplugs',
      'Amber Fox: Otter can I have a pair?',
      'Calm Heron: this bass is unreal',
      'Swift Hare: they start in ten',
      'Calm Heron: woooo',
    ],
  },
  {
    kind: 'group',
    title: 'Flat',
    target: 2,
    options: [/oat/i, /soy/i],
    chat: [
      'Ada: At the shop',
      'Omar: get bin bags pls',
      'Ada: Oat or soy, Sam?',
      'Omar: and crisps',
      'Yuki: Omar did you pay the rent?',
    ],
  },
  {
    kind: 'group',
    title: 'Friday dinner',
    target: 2,
    topic: /thai/i,
    facts: ['Poll "Where are we eating?" (closed): Thai 3, Pizza 1, Ramen 1'],
    chat: ['Jonas: Voting time', 'Noor: done', 'Lena: I missed it, which place won?'],
  },
  {
    kind: 'group',
    title: 'Viaje a Sevilla',
    language: 'es',
    target: 0,
    chat: [
      'Lucía: Sam, ¿tienes los billetes de tren?',
      'Diego: yo llevo bocadillos',
      'Carmen: qué ganas',
      'Diego: Carmen, ¿llevas la cámara?',
    ],
  },
  {
    kind: 'group',
    title: 'Wanderung',
    language: 'de',
    target: 1,
    chat: [
      'Felix: Das Wetter wird super',
      'Mia: Kannst du uns abholen, Sam?',
      'Jan: Ich bringe Kuchen mit',
      'Felix: Jan, welchen denn?',
    ],
  },
];
