import { MINUTE_MS } from '@hereabouts/contracts';
import type { Blocks } from '../blocks/blocks';
import type { Conversations } from '../conversations';
import type { AccountHooks } from '../people/accountHooks';
import { deleteDue } from '../platform/deleteDue';
import { sharedRowsOfMember } from '../platform/sharedRead';
import type { Platform } from '../service/platform';
import { Calls } from './calls';
import { Call, type CallLine } from './entities';
import type { IcePolicy } from './ice';
import { Lines } from './lines';
import { CallNews } from './news';

const DUE_BATCH = 100;

const linesOf = sharedRowsOfMember<Pick<CallLine, 'callId' | 'sessionId'>>(
  'SELECT userId, callId, sessionId FROM call_lines WHERE userId IN (?)'
);

export function installCalls(
  platform: Platform,
  accountHooks: AccountHooks,
  blocks: Blocks,
  engine: Conversations,
  ice: IcePolicy
): void {
  const { db, clock, sockets, deadlines } = platform;
  const lines = new Lines(platform);
  const calls = new Calls(clock, engine, lines, new CallNews(platform, ice));

  sockets.on('call.invite', (event, device) => db.transact(tx => calls.invite(tx, event, device)));
  sockets.on('call.accept', (event, device) => db.transact(tx => calls.accept(tx, event, device)));
  sockets.on('call.decline', (event, device) =>
    db.transact(tx => calls.decline(tx, event, device))
  );
  sockets.on('call.end', (event, device) => db.transact(tx => calls.end(tx, event, device)));
  sockets.on('call.timer', (event, device) => db.transact(tx => calls.time(tx, event, device)));
  sockets.on('call.resume', (event, device) => db.transact(tx => calls.resume(tx, event, device)));
  sockets.on('call.signal', (event, device) => lines.relay(event, device));

  sockets.opened.add(async device => {
    const [line] = await linesOf(db.manager, device.userId);
    if (line?.sessionId === null) await db.transact(tx => calls.resume(tx, line, device));
    if (line?.sessionId === device.sessionId) {
      sockets.send(
        [device.userId],
        { type: 'call.check', callId: line.callId },
        { only: device.id }
      );
    }
  });
  sockets.closed.add(async device => {
    const callId = await lines.release(device);
    // Its session has ended, so it is not coming back.
    if (callId && device.dismissed) {
      await db.transact(tx => calls.end(tx, { type: 'call.end', callId }, device));
    }
  });

  accountHooks.deleted.add(({ tx, userId }) => calls.cutOff(tx, userId));
  blocks.changed.add(async ({ tx, block, lifted }) => {
    // A call that ended on blocking an alias would show who is behind it.
    if (!lifted && block.kind === 'named') await calls.cutOff(tx, block.blockerId, block.blockedId);
  });

  deadlines.add('calls', async now => {
    // Renewing comes first, so that a process that was held up ends none of its own calls.
    await lines.renew(now);
    const due = await db.manager.query<Pick<CallLine, 'userId'>[]>(
      'SELECT userId FROM call_lines WHERE dueAt <= ? ORDER BY dueAt LIMIT ?',
      [new Date(now), DUE_BATCH]
    );
    for (const { userId } of due) await db.transact(tx => calls.expire(tx, userId, now));
    return due.length === DUE_BATCH;
  });
  deadlines.add('past calls', deleteDue(db, Call, 'purgeAt'), MINUTE_MS);
}
