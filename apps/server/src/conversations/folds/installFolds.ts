import { foldEndpoints } from '@hereabouts/contracts';
import type { Platform } from '../../service/platform';
import type { Conversations } from '../conversations';

export function installFolds({ http }: Platform, engine: Conversations): void {
  http.route(foldEndpoints.list, async ({ userId, params }) => ({
    items: await engine.folds.list(await engine.membershipOf(userId, params.id)),
    nextCursor: null,
  }));
  http.route(foldEndpoints.restore, ({ userId, params: { id, seq } }) =>
    engine.withMembership(userId, id, (tx, host) => engine.folds.restore(tx, host, seq))
  );
}
