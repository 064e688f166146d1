import type { Blocks } from '../blocks/blocks';
import type { AccountHooks } from '../people/accountHooks';
import type { Platform } from '../service/platform';
import { AccountChanges } from './accountChanges';
import { Conversations } from './conversations';
import { installEditing } from './editing/installEditing';
import { installFolds } from './folds/installFolds';
import { installMentions } from './mentions/installMentions';
import { installPins } from './pins/installPins';
import { installReaders } from './readers/installReaders';
import { installRelaying } from './relaying/installRelaying';
import { installConversationRoutes, installMessageRoutes } from './routes';

export function installConversations(
  platform: Platform,
  accounts: AccountHooks,
  blocks: Blocks
): Conversations {
  const engine = new Conversations(platform);
  installConversationRoutes(platform, engine);
  installMessageRoutes(platform, engine);
  installEditing(platform, engine);
  installReaders(platform, engine);
  installMentions(platform, engine);
  installPins(platform, engine);
  installFolds(platform, engine);
  installRelaying(platform, engine);

  const changes = new AccountChanges(
    platform.sockets,
    engine.participants,
    engine.rosters,
    engine.hooks
  );
  accounts.changed.add(({ tx, before, after }) => changes.profileChanged(tx, before, after));
  accounts.deleted.add(({ tx, userId }) => changes.accountDeleted(tx, userId));
  accounts.contactsAdded.add(({ tx, ownerId, userIds }) =>
    engine.requests.acceptAllFrom(tx, ownerId, userIds)
  );
  blocks.changed.add(change => changes.blockChanged(change));
  return engine;
}
