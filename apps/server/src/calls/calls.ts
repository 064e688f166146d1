import { randomUUID } from 'node:crypto';
import { limits, type ClientEventOf } from '@hereabouts/contracts';
import { IsNull, LessThanOrEqual, type FindOptionsWhere } from 'typeorm';
import type { Conversations } from '../conversations';
import type { Tx } from '../db/database';
import type { Clock } from '../platform/clock';
import { Refusal } from '../platform/refusal';
import type { Connection } from '../realtime/connection';
import { Course, isLive } from './course';
import { Call, CallLine } from './entities';
import type { Lines } from './lines';
import { deviceOf, type CallNews } from './news';
import { reachCallee } from './reach';

interface AboutCall {
  callId: string;
}

/** For a line that only rang, the end of the ring. */
function lastSeenAt({ sessionId, dueAt }: CallLine): number {
  return dueAt.getTime() - (sessionId ? limits.call.absenceMs : 0);
}

/** Decides what each request of a device, and each thing that befalls one, does to a call. */
export class Calls {
  private readonly course: Course;

  constructor(
    private readonly clock: Clock,
    private readonly engine: Conversations,
    private readonly lines: Lines,
    private readonly news: CallNews
  ) {
    this.course = new Course(clock, engine, lines, news);
  }

  async invite(tx: Tx, event: ClientEventOf<'call.invite'>, device: Connection): Promise<void> {
    const { conversationId, media, clientId: id = randomUUID() } = event;
    const callerId = device.userId;
    const now = this.clock.now();
    const calleeId = await reachCallee(tx, this.engine, { callerId, conversationId }, now);
    if (await tx.manager.existsBy(Call, { id })) return this.resume(tx, { callId: id }, device);

    // A device that dials while its own line waits for it has been restarted, and lost that call.
    await this.drop(tx, { userId: callerId, sessionId: device.sessionId, connectionId: IsNull() });
    const current = await this.lockCallOf(tx, callerId);
    if (current) {
      const crossed = current.state === 'ringing' && current.callerId === calleeId;
      if (!crossed) throw new Refusal('already_in_call');
      // Its ring may still be on the way from another process, and must come first.
      await this.news.tellState(tx, current, deviceOf(device));
      return this.course.connect(tx, current, device);
    }

    const facts = { id, conversationId, callerId, calleeId, media, startedAt: new Date(now) };
    const call = tx.manager.create(Call, { ...facts, state: 'ringing', lost: false });
    await tx.manager.insert(Call, call);
    const isBusy = await tx.manager.existsBy(CallLine, { userId: calleeId });
    if (isBusy) await this.course.finish(tx, call, { outcome: 'busy' });
    else await this.course.ring(tx, call, device);
  }

  async accept(tx: Tx, { callId }: AboutCall, device: Connection): Promise<void> {
    const { call, line } = await this.lockSide(tx, callId, device);
    if (call.state === 'connected' && line?.connectionId === device.id) return;
    const isRinging = line?.sessionId === null && line.dueAt.getTime() > this.clock.now();
    if (!isRinging) throw new Refusal('not_in_call');
    await this.course.connect(tx, call, device);
  }

  async decline(tx: Tx, { callId }: AboutCall, device: Connection): Promise<void> {
    const { call, line } = await this.lockSide(tx, callId, device);
    if (line?.sessionId === null) await this.course.finish(tx, call, { outcome: 'declined' });
  }

  async end(tx: Tx, event: ClientEventOf<'call.end'>, device: Connection): Promise<void> {
    const { call, line } = await this.lockSide(tx, event.callId, device);
    if (line?.sessionId && line.sessionId !== device.sessionId) throw new Refusal('not_in_call');
    const unanswered = line?.sessionId === null ? 'declined' : undefined;
    const { failed, lost, elapsedMs } = event;
    if (elapsedMs !== undefined) await this.course.time(tx, call, { elapsedMs, running: false });
    // A restarted device has no timer left, and was in the call only until its socket closed.
    const at =
      elapsedMs === undefined && line?.sessionId && !line.connectionId
        ? lastSeenAt(line)
        : undefined;
    await this.course.finish(tx, call, { outcome: failed ? 'failed' : unanswered, lost, at });
  }

  async time(tx: Tx, event: ClientEventOf<'call.timer'>, device: Connection): Promise<void> {
    const { call, line } = await this.lockSide(tx, event.callId, device);
    if (line?.sessionId === device.sessionId) await this.course.time(tx, call, event);
  }

  async resume(tx: Tx, { callId }: AboutCall, device: Connection): Promise<void> {
    const { call, line } = await this.lockSide(tx, callId, device);
    if (line?.sessionId && line.sessionId !== device.sessionId) {
      return this.news.tellElsewhere(tx, callId, deviceOf(device));
    }
    if (line?.sessionId) await this.lines.hold(tx, callId, device);
    await this.news.tellState(tx, call, deviceOf(device));
  }

  /** Ends a member's call, or only one with `peerId`, without drawing anyone's attention. */
  async cutOff(tx: Tx, userId: string, peerId = userId): Promise<void> {
    const call = await this.lockCallOf(tx, userId);
    if (call && [call.callerId, call.calleeId].includes(peerId)) {
      await this.course.finish(tx, call, { silent: true });
    }
  }

  /** Ends a member's call if it has rung out, or if their device has stayed away. */
  expire(tx: Tx, userId: string, now: number): Promise<void> {
    return this.drop(tx, { userId, dueAt: LessThanOrEqual(new Date(now)) });
  }

  /** Ends the call of a line that matches, as of when its device was last known to be there. */
  private async drop(tx: Tx, which: FindOptionsWhere<CallLine>): Promise<void> {
    const suspect = await tx.manager.findOneBy(CallLine, which);
    if (!suspect) return;
    const call = await this.course.lock(tx, suspect.callId, suspect.userId);
    // Read again: before the lock was held, it could still be answered or resumed.
    const line = await tx.manager.findOneBy(CallLine, { ...which, callId: call.id });
    if (!line) return;
    await this.course.finish(tx, call, { at: lastSeenAt(line), lost: true });
  }

  private async lockCallOf(tx: Tx, userId: string): Promise<Call | undefined> {
    const line = await tx.manager.findOneBy(CallLine, { userId });
    const call = line && (await this.course.lock(tx, line.callId, userId));
    return call && isLive(call) ? call : undefined;
  }

  private async lockSide(
    tx: Tx,
    callId: string,
    { userId }: Connection
  ): Promise<{ call: Call; line: CallLine | null }> {
    const call = await this.course.lock(tx, callId, userId);
    return { call, line: await tx.manager.findOneBy(CallLine, { userId, callId }) };
  }
}
