import type { OptionsCase } from '../case';

const chats: OptionsCase[] = [
  {
    question: 'Where are we eating?',
    proposed: [/thai/i, /pizza/i, /ramen/i],
    chat: ['Jonas: Thai again, or that new pizza place?', 'Noor: Ramen is close too. Voting time'],
  },
  {
    question: 'Which day?',
    proposed: [/friday/i, /saturday/i, /sunday/i],
    chat: [
      'Ada: I can do Friday',
      'Omar: Saturday is better for me',
      'Yuki: has anyone seen my charger',
      'Me: or Sunday?',
    ],
  },
  {
    question: 'What do we do tomorrow?',
    proposed: [/museum/i, /kayak/i, /market/i],
    chat: [
      'Lena: I would love to see the design museum',
      'Mateo: too sunny for that, we could go kayaking',
      'Noor: brb',
      'Noor: There is also the flea market',
    ],
  },
  {
    question: '',
    proposed: [/taxi/i, /bus/i],
    chat: [
      'Amber Fox: How do we get back?',
      'Calm Heron: share a taxi?',
      'Swift Hare: the night bus is cheaper',
    ],
  },
  {
    language: 'es',
    question: '¿Qué cenamos?',
    proposed: [/tapas/i, /sushi/i, /paella/i],
    chat: ['Lucía: Yo quiero tapas', 'Diego: Prefiero sushi', 'Carmen: ¿Y una paella?'],
  },
  {
    language: 'de',
    question: 'Wohin fahren wir?',
    proposed: [/hamburg/i, /prag/i, /ostsee/i],
    chat: [
      'Felix: Ich wäre für Hamburg',
      'Mia: Prag ist billiger',
      'Jan: Oder einfach an die Ostsee',
    ],
  },
  {
    question: 'Which film?',
    proposed: [/alien/i, /paddington/i],
    chat: [
      'Omar: Alien is on tonight',
      'Ada: too scary, Paddington please',
      'Yuki: I will bring popcorn',
    ],
  },
  {
    question: 'Gift for Noor',
    proposed: [/plant/i, /cook/i, /ticket/i],
    chat: [
      'Jonas: a plant?',
      'Lena: She wanted that cookbook',
      'Me: concert tickets would be fun',
      'Jonas: budget is 40',
    ],
  },
  {
    question: 'Where do we meet?',
    proposed: [/wheel/i, /gate/i],
    chat: [
      'Amber Fox: By the ferris wheel?',
      'Calm Heron: my battery is at 5%',
      'Swift Hare: North gate is less crowded',
    ],
  },
];

export const pollOptions = chats.map((chat): OptionsCase => ({ ...chat, kind: 'group' }));
