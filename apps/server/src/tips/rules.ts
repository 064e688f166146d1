import { limits } from '@hereabouts/contracts';
import type { TipAnswer, TipRow } from './entities';

const { lastsMs, renewMs } = limits.tip;

export type NewAnswer = Pick<TipAnswer, 'conversationId' | 'seq' | 'userId' | 'stillTrue'>;

/** What the one who answers is to the tip. Its author is that, even if also a host. */
export type Standing = 'author' | 'host' | 'participant';

export function isLive(tip: TipRow, now: number): boolean {
  return !tip.ended && now < tip.fadesAt.getTime();
}

export function newTip(
  { conversationId, seq, userId }: NewAnswer,
  faded: TipRow | undefined,
  now: number
): TipRow {
  return {
    conversationId,
    seq,
    makerId: userId,
    confirmations: 0,
    doubterId: null,
    fadesAt: new Date(now + lastsMs),
    ended: false,
    version: faded?.version ?? 0,
    announceAt: null,
  };
}

/** Changes a live `tip` by one answer, and returns what now stands as that account's answer. */
export function applyAnswer(
  tip: TipRow,
  { userId, stillTrue, standing }: NewAnswer & { standing: Standing },
  earlier: TipAnswer | undefined,
  now: number
): TipAnswer {
  const isRecent = (time?: Date | null): boolean => !!time && now < time.getTime() + renewMs;
  const endsIt = !stillTrue && standing !== 'participant';
  if (earlier?.stillTrue === stillTrue && isRecent(earlier.answeredAt) && !endsIt) return earlier;

  let addedTimeAt = earlier?.addedTimeAt ?? null;
  tip.version++;
  if (standing !== 'author')
    tip.confirmations += Number(stillTrue) - Number(earlier?.stillTrue ?? false);
  if (tip.doubterId === userId) tip.doubterId = null;

  if (endsIt || (!stillTrue && tip.doubterId)) {
    tip.ended = true;
    tip.fadesAt = new Date(now);
  } else if (!stillTrue) {
    tip.doubterId = userId;
  } else if (standing !== 'author' && !isRecent(addedTimeAt)) {
    addedTimeAt = new Date(now);
    tip.fadesAt = new Date(now + lastsMs);
    tip.doubterId = null;
  }
  const { conversationId, seq } = tip;
  return { conversationId, seq, userId, stillTrue, answeredAt: new Date(now), addedTimeAt };
}
