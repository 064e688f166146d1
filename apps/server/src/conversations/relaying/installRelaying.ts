import { logFailure } from '../../platform/log';
import type { Delivery, PulseAudience } from '../../realtime/delivery';
import type { Platform } from '../../service/platform';
import type { Conversations } from '../conversations';
import type { Roster } from '../roster';
import { Following } from './following';

/** With several processes, lets this one hear its members' pulses and tell who is in them. */
export function installRelaying(platform: Platform, { rosters, hooks }: Conversations): void {
  const { bus, db, log, sockets } = platform;
  if (!bus.peers) return;
  const following = new Following(platform, bus.peers);

  sockets.opening.add(({ userId, onClose }) => {
    const held = following.hold(userId);
    onClose(() => following.release(userId));
    return held;
  });
  const moves = bus.topic<string[]>('joinedOrLeft');
  moves.subscribe(userIds => userIds.forEach(userId => void following.review(userId)));
  hooks.joinedOrLeft.add(({ tx, userIds }) => tx.afterCommit(() => moves.publish(userIds)));
  bus.onGap(() => following.reviewAll());

  sockets.relay?.findMembersWith(async (audience, delivery) => {
    try {
      const roster = await rosters.noOlderThan(db.manager, audience);
      return roster ? membersFor(roster, audience, delivery) : [];
    } catch (error) {
      logFailure(error, log, 'relaying');
      following.askToFetch(audience.id);
      return [];
    }
  });
}

/**
 * Our roster may be newer than the sender's, who wrote a variant for each block that they knew of.
 * Whoever is behind a block and has none must have joined or blocked since, and gets nothing.
 */
function membersFor(
  roster: Roster,
  { about }: PulseAudience,
  { variants = [] }: Delivery
): readonly string[] {
  const unforeseen = about
    .flatMap(userId => [...roster.hiddenFrom(userId)])
    .filter(userId => !variants.some(({ userIds }) => userIds.includes(userId)));
  if (unforeseen.length === 0) return roster.userIds;
  return roster.userIds.filter(userId => !unforeseen.includes(userId));
}
