import { pinEndpoints, type Page, type Pin } from '@hereabouts/contracts';
import type { Platform } from '../../service/platform';
import type { Conversations } from '../conversations';
import { PinRow } from '../entities';
import { viewerOf } from '../view/visibility';
import { Pins } from './pins';
import { readPins } from './readPins';

export function installPins(platform: Platform, engine: Conversations): void {
  const { http, db } = platform;
  const pins = new Pins(platform, engine.rosters);

  async function list(userId: string, id: string): Promise<Page<Pin>> {
    const viewer = await viewerOf(db.manager, await engine.membershipOf(userId, id));
    return { items: await readPins(db.manager, viewer), nextCursor: null };
  }

  http.route(pinEndpoints.list, ({ userId, params }) => list(userId, params.id));
  for (const action of ['add', 'remove'] as const) {
    http.route(pinEndpoints[action], async ({ userId, params: { id, seq } }) => {
      await engine.withMembership(userId, id, (tx, membership) =>
        pins[action](tx, membership, seq)
      );
      return list(userId, id);
    });
  }

  engine.hooks.messageDeleted.add(async ({ tx, message: { conversationId, seq } }) => {
    await tx.manager.delete(PinRow, { conversationId, seq });
  });
}
