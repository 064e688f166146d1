import type { Case } from '../cases';

const polls = [
  {
    question: 'Where are we eating?',
    language: 'en',
    proposed: 'thai, pizza, ramen',
    chat: ['Jonas: Thai again, or that new pizza place?', 'Noor: Ramen is close too. Voting time'],
  },
  {
    question: 'Which day?',
    language: 'en',
    proposed: 'friday, saturday, sunday',
    chat: [
      'Ada: I can do Friday',
      'Omar: Saturday is better for me',
      'Yuki: has anyone seen my charger',
      'Me: or Sunday?',
    ],
  },
  {
    question: 'What do we do tomorrow?',
    language: 'en',
    proposed: 'museum, kayak, market',
    chat: [
      'Lena: I would love to see the design museum',
      'Mateo: too sunny for that, we could go kayaking',
      'Noor: brb',
      'Noor: There is also the flea market',
    ],
  },
  {
    question: '',
    language: 'en',
    proposed: 'taxi, bus',
    chat: [
      'Amber Fox: How do we get back?',
      'Calm Heron: share a taxi?',
      'Swift Hare: the night bus is cheaper',
    ],
  },
  {
    question: '¿Qué cenamos?',
    language: 'es',
    proposed: 'tapas, sushi, paella',
    chat: ['Lucía: Yo quiero tapas', 'Diego: Prefiero sushi', 'Carmen: ¿Y una paella?'],
  },
  {
    question: 'Wohin fahren wir?',
    language: 'de',
    proposed: 'hamburg, prag, ostsee',
    chat: [
      'Felix: Ich wäre für Hamburg',
      'Mia: Prag ist billiger',
      'Jan: Oder einfach an die Ostsee',
    ],
  },
  {
    question: 'Which film?',
    language: 'en',
    proposed: 'alien, paddington',
    chat: [
      'Omar: Alien is on tonight',
      'Ada: too scary, Paddington please',
      'Yuki: I will bring popcorn',
    ],
  },
  {
    question: 'Gift for Noor',
    language: 'en',
    proposed: 'plant, cook, ticket',
    chat: [
      'Jonas: a plant?',
      'Lena: She wanted that cookbook',
      'Me: concert tickets would be fun',
      'Jonas: budget is 40',
    ],
  },
  {
    question: 'Where do we meet?',
    language: 'en',
    proposed: 'wheel, gate',
    chat: [
      'Amber Fox: By the ferris wheel?',
      'Calm Heron: my battery is at 5%',
      'Swift Hare: North gate is less crowded',
    ],
  },
];

export const pollOptions = polls.map(({ proposed, ...poll }, index): Case => ({
  ...poll,
  id: `options-${index + 1}`,
  group: 'options',
  kind: 'group',
  note: `Proposed: ${proposed}`,
}));
