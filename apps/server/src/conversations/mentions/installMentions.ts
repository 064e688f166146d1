import {
  foldedWords,
  beginsName,
  conversationEndpoints,
  limits,
  type Person,
} from '@hereabouts/contracts';
import type { Platform } from '../../service/platform';
import type { Conversations } from '../conversations';
import type { Roster } from '../roster';
import { viewerOf } from '../view/visibility';
import { readUnreadMentions } from './unreadMentions';

/** A crowd's names are asked about at each keystroke, and outlast most changes of its roster. */
const nameWords = new WeakMap<Person, string[]>();

export function installMentions({ http, db }: Platform, engine: Conversations): void {
  http.route(conversationEndpoints.mentions, async ({ userId, params }) => {
    const membership = await engine.membershipOf(userId, params.id);
    const reader = { ...membership, ...(await viewerOf(db.manager, membership)) };
    return { items: await readUnreadMentions(db.manager, [reader]), nextCursor: null };
  });

  http.route(conversationEndpoints.mentionable, async ({ userId, params, query }) => {
    const roster = await engine.rosters.of(
      db.manager,
      await engine.membershipOf(userId, params.id)
    );
    return { items: othersNamed(roster, userId, query.q), nextCursor: null };
  });
}

/** Blocks hide nobody here, or blocking an account would show which silent alias is theirs. */
function othersNamed(roster: Roster, askerId: string, typed: string): Person[] {
  const beginnings = foldedWords(typed);
  const matches: Person[] = [];
  for (const [userId, { person }] of roster.members) {
    const words = nameWords.get(person) ?? foldedWords(person.name);
    nameWords.set(person, words);
    if (beginsName(beginnings, words) && userId !== askerId) matches.push(person);
  }
  // The roster's own order would tell of the accounts behind the personas.
  return matches
    .sort((a, b) => (a.name < b.name ? -1 : 1))
    .slice(0, limits.conversation.mentionable);
}
