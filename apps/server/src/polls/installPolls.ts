import { pollEndpoints } from '@hereabouts/contracts';
import type { Conversations } from '../conversations';
import type { Platform } from '../service/platform';
import { Refusal } from '../platform/refusal';
import { PollClosing } from './closing';
import { PollReader } from './pollReader';
import { Polls } from './polls';
import { PollUpdates } from './updates';
import { Votes } from './votes';

interface InstalledPolls {
  /** Resolves once every vote under way is counted and told. */
  drain(): Promise<void>;
}

export function installPolls(platform: Platform, engine: Conversations): InstalledPolls {
  const { clock, http, sockets, deadlines } = platform;
  const updates = new PollUpdates(platform);
  const reader = new PollReader(platform, engine);
  const polls = new Polls(clock, engine, updates);
  const closing = new PollClosing(platform, engine, updates);
  const votes = new Votes(platform, engine.rosters, updates);

  http.route(pollEndpoints.create, async ({ userId, params, body }) =>
    reader.get(
      userId,
      await engine.transact(params.id, tx => polls.create(tx, userId, params.id, body))
    )
  );
  http.route(pollEndpoints.list, ({ userId, params, query }) =>
    reader.list(userId, params.id, query.cursor)
  );
  http.route(pollEndpoints.get, ({ userId, params }) => reader.get(userId, params.id));
  http.route(pollEndpoints.voters, ({ userId, params, query }) =>
    reader.voters(userId, params.id, query)
  );
  http.route(pollEndpoints.close, async ({ userId, params }) => {
    const poll = await reader.get(userId, params.id);
    if (!poll.canClose) throw new Refusal('forbidden');
    await engine.transact(poll.conversationId, tx => closing.close(tx, [poll]));
    return reader.get(userId, poll.id);
  });
  sockets.on('poll.vote', ({ pollId, optionIndexes }, { userId }) =>
    votes.cast({ userId, pollId, optionIndexes })
  );

  deadlines.add('poll', now => closing.closeDue(now));
  engine.hooks.closed.add(({ tx, conversations }) => closing.closeAllIn(tx, conversations));
  engine.hooks.foldChanged.add(async ({ tx, conversation, message }) => {
    if (message.type === 'poll') await polls.foldResultWith(tx, conversation, message);
  });
  engine.hooks.messageDeleted.add(async ({ tx, conversation, message }) => {
    if (message.type === 'poll') await polls.delete(tx, conversation, message.seq);
  });

  return {
    async drain() {
      await votes.idle();
      updates.flush();
    },
  };
}
