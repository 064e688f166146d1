import { limits, MINUTE_MS, type Tip } from '@hereabouts/contracts';

const isLive = (tip: Tip, now: number): boolean => now < Date.parse(tip.fadesAt);

/** The live ones, in the server's order. The phone may have heard of more than are listed. */
export function liveTips(tips: readonly Tip[], now: number): Tip[] {
  return tips
    .filter(tip => isLive(tip, now))
    .sort(
      (a, b) =>
        b.confirmations - a.confirmations ||
        Date.parse(b.fadesAt) - Date.parse(a.fadesAt) ||
        b.message.seq - a.message.seq
    );
}

/** Enough to refill the board as tips fade, without keeping all that a crowd makes. */
const KEPT = 3 * limits.tip.listed;

/** Takes in an event or the reply to my answer, which may arrive in either order. */
export function withTip(tips: readonly Tip[], heard: Tip, now: number): Tip[] {
  const held = tips.find(tip => tip.message.seq === heard.message.seq);
  const latest = held && held.version > heard.version ? held : heard;
  const rest = tips.filter(tip => tip !== held);
  // One that has just ended is remembered, so that a late reply cannot bring it back.
  const justOver = rest.filter(tip => !isLive(tip, now) && isLive(tip, now - MINUTE_MS));
  const others = [...liveTips(rest, now).slice(0, KEPT), ...justOver];
  return [...others, { ...latest, myAnswer: heard.myAnswer ?? held?.myAnswer }];
}
