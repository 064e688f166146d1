import { contactEndpoints, conversationEndpoints } from '@hereabouts/contracts';
import type { CastName } from '../cast';
import { conversationsOf, type Cast, type Happening } from '../part';
import { talk, type Line } from '../talk';

interface ChatScript {
  /** The first opens it. */
  people: [CastName, ...CastName[]];
  /** For a group. */
  title?: string;
  lines: [Line, ...Line[]];
}

const CHATS: ChatScript[] = [
  {
    title: 'Festival crew',
    people: ['maya', 'jonas', 'priya', 'tomas', 'hana'],
    lines: [
      [1530, 'maya', 'Tickets are in your inboxes. Gates open at noon tomorrow!'],
      [1526, 'hana', 'You are a hero', { reaction: ['❤️', 'jonas', 'priya'] }],
      [1490, 'jonas', 'I’ll bring the big blanket and a power bank'],
      [250, 'tomas', 'Through security. It took about ten minutes'],
      [
        248,
        'hana',
        'The view from our tent',
        { photo: 'lake', reaction: ['😮', 'jonas', 'priya'] },
      ],
      [246, 'maya', 'If anyone gets lost, we meet at the big oak', { reaction: ['👍', 'tomas'] }],
      [26, 'priya', 'Dinner after the last set? I could eat a tent'],
      [24, 'jonas', 'Thai again, or that new pizza place?'],
      [21, 'hana', 'How about ramen? It’s open late and on the way to the station'],
      [19, 'tomas', 'Ramen works for me, as long as they do a veggie one', { reply: true }],
      [16, 'hana', 'They do! But we’d have to book for five'],
      [12, 'tomas', 'Maya, can you book once we’ve decided?'],
    ],
  },
  {
    people: ['priya', 'maya'],
    lines: [
      [1400, 'priya', 'Boots or trainers tomorrow?'],
      [1395, 'maya', 'Boots. Trust me, I remember last year', { reaction: ['😂', 'priya'] }],
      [15, 'maya', 'Holding our spot by the sound desk 🙂'],
      [7, 'priya', 'Nearly at the front of the taco queue'],
      [6, 'priya', 'I can order for you. Fish or mushroom?'],
    ],
  },
  {
    people: ['jonas', 'maya'],
    lines: [
      [190, 'jonas', 'Have you still got my sunglasses?'],
      [186, 'maya', 'On my head as we speak'],
      [185, 'jonas', 'They suit you. I still want them back'],
      [48, 'maya', 'Swap you for ten minutes on the power bank?'],
    ],
  },
  {
    people: ['tomas', 'maya'],
    lines: [
      [2900, 'maya', 'Here’s the playlist for the weekend: https://example.com/warm-up'],
      [2870, 'tomas', 'Thanks! Track four is on repeat'],
      [34, 'tomas', 'There’s a brass band by the lake in a bit. Want to come along?'],
    ],
  },
  {
    people: ['hana', 'jonas'],
    lines: [[58, 'hana', 'Thanks for carrying my bag all afternoon!']],
  },
];

async function exists(cast: Cast, { people, title }: ChatScript): Promise<boolean> {
  const ids = people.map(name => cast[name].id);
  return (await conversationsOf(cast[people[0]])).some(({ kind, peer }) =>
    title ? kind === 'group' : peer && ids.includes(peer.id)
  );
}

async function open(cast: Cast, { people, title }: ChatScript): Promise<string> {
  const opener = cast[people[0]];
  const others = people.slice(1).map(name => cast[name]);
  for (const other of others) {
    await opener.call(contactEndpoints.add, { params: { id: other.id } });
    await other.call(contactEndpoints.add, { params: { id: opener.id } });
  }
  const body = { userIds: others.map(other => other.id), title };
  return (await opener.call(conversationEndpoints.create, { body })).id;
}

/** Direct chats and a group among friends, with something unread for each test login. */
export async function chats(cast: Cast): Promise<Happening[]> {
  const happenings: Happening[] = [];
  for (const script of CHATS) {
    if (await exists(cast, script)) continue;
    const { lines } = script;
    happenings.push(
      ...talk(cast, { openedMinutesAgo: lines[0][0], open: () => open(cast, script), lines })
    );
  }
  return happenings;
}
