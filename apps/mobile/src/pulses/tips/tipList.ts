import { limits, type Tip } from '@hereabouts/contracts';

/** The live ones, in the server's order. The phone may have heard of more than are listed. */
export function liveTips(tips: readonly Tip[], now: number): Tip[] {
  return tips
    .filter(tip => now < Date.parse(tip.fadesAt))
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
  const others = liveTips(
    tips.filter(tip => tip !== held),
    now
  ).slice(0, KEPT);
  return [...others, { ...latest, myAnswer: heard.myAnswer ?? held?.myAnswer }];
}
