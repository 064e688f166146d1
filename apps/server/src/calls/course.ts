import { DAY_MS, limits, type CallOutcome, type ClientEventOf } from '@hereabouts/contracts';
import type { Conversations } from '../conversations';
import type { Tx } from '../db/database';
import type { Clock } from '../platform/clock';
import { found } from '../platform/refusal';
import type { Connection } from '../realtime/connection';
import { Call, CallLine } from './entities';
import type { Lines } from './lines';
import { deviceOf, type CallNews } from './news';

type TimerReading = Pick<ClientEventOf<'call.timer'>, 'elapsedMs' | 'running'>;

interface Ending {
  /** Without one, it follows from how far the call got. */
  outcome?: CallOutcome;
  at?: number;
  lost?: boolean;
  /** Keeps even a missed call from counting as unread. */
  silent?: boolean;
}

export function isLive({ state }: Call): boolean {
  return state === 'ringing' || state === 'connected';
}

function outcomeOf({ answeredAt, durationMs }: Call): CallOutcome {
  if (!answeredAt) return 'missed';
  return durationMs === 0 ? 'failed' : 'ended';
}

function durationAt(call: Call, at: number): number {
  const sinceConnectedMs = at - ((call.connectedAt ?? call.answeredAt)?.getTime() ?? at);
  return Math.max(Math.min(sinceConnectedMs, call.durationMs ?? Infinity), 0);
}

/** The steps that a call goes through. Each needs its conversation locked. */
export class Course {
  constructor(
    private readonly clock: Clock,
    private readonly engine: Conversations,
    private readonly lines: Lines,
    private readonly news: CallNews
  ) {}

  /** Refuses anyone but the call's two people. */
  async lock(tx: Tx, id: string, userId: string): Promise<Call> {
    const mine = [
      { id, callerId: userId },
      { id, calleeId: userId },
    ];
    const { conversationId } = found(await tx.manager.findOneBy(Call, mine));
    await this.engine.lock(tx, conversationId);
    return found(await tx.manager.findOneBy(Call, mine));
  }

  async ring(tx: Tx, call: Call, caller: Connection): Promise<void> {
    const dueAt = new Date(call.startedAt.getTime() + limits.call.ringMs);
    await tx.manager.insert(
      CallLine,
      [call.callerId, call.calleeId].map(userId => ({ userId, callId: call.id, dueAt }))
    );
    await this.lines.hold(tx, call.id, caller);
    await this.news.tellState(tx, call, deviceOf(caller));
    await this.news.tellState(tx, call, { userId: call.calleeId });
  }

  async connect(tx: Tx, ringing: Call, callee: Connection): Promise<void> {
    const changes = { state: 'connected', answeredAt: new Date(this.clock.now()) } as const;
    const call = { ...ringing, ...changes };
    await tx.manager.update(Call, call.id, changes);
    await this.lines.hold(tx, call.id, callee);

    this.news.tellElsewhere(tx, call.id, { userId: call.calleeId, except: callee.id });
    await this.news.tellState(tx, call, deviceOf(callee));
    const userId = call.callerId;
    const { connectionId } = await tx.manager.findOneByOrFail(CallLine, { userId });
    if (connectionId) await this.news.tellState(tx, call, { userId, only: connectionId });
  }

  /** Keeps the call's length in step with a device's timer, which cannot predate the answer. */
  async time(tx: Tx, call: Call, { elapsedMs, running }: TimerReading): Promise<void> {
    if (call.state !== 'connected' || !call.answeredAt) return;
    const now = this.clock.now();
    const startedAt = Math.max(now - elapsedMs, call.answeredAt.getTime());
    // A reading arrives late, so the earliest start is the truest.
    if (running || elapsedMs > 0) {
      call.connectedAt = new Date(Math.min(startedAt, call.connectedAt?.getTime() ?? now));
    }
    call.durationMs = running ? null : elapsedMs;
    const { connectedAt, durationMs } = call;
    await tx.manager.update(Call, call.id, { connectedAt, durationMs });
  }

  /** Frees both people and writes the one log entry. A call that is over stays as it is. */
  async finish(tx: Tx, call: Call, ending: Ending = {}): Promise<void> {
    if (!isLive(call)) return;
    const { outcome = outcomeOf(call), at = this.clock.now(), lost = false } = ending;
    const durationMs = outcome === 'ended' ? durationAt(call, at) : undefined;
    const changes = {
      state: outcome,
      lost: lost && outcome === 'ended',
      durationMs: durationMs ?? null,
      endedAt: new Date(at),
      purgeAt: new Date(at + DAY_MS),
    };
    await tx.manager.delete(CallLine, { callId: call.id });
    await tx.manager.update(Call, call.id, changes);
    for (const userId of [call.callerId, call.calleeId]) {
      await this.news.tellState(tx, { ...call, ...changes }, { userId });
    }

    await this.engine.post(tx, {
      conversationId: call.conversationId,
      senderId: call.callerId,
      personId: call.callerId,
      type: 'call',
      details: { call: { media: call.media, outcome, durationMs } },
      silent: ending.silent ?? (outcome !== 'missed' && outcome !== 'busy'),
    });
  }
}
