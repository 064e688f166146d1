import { limits, locateMentions, type PickedPerson } from '@hereabouts/contracts';
import type { Content } from '../engine/state';

/** An "@" that is no part of an address, and up to three words after it. */
const UNFINISHED_MENTION = /(?:^|[^\p{Ll}\p{Lu}\p{N}/])@((?:[^\s@]+ ){0,2}[^\s@]*)$/u;

/** Where an edit ended. Phones report the selection and the text in no fixed order. */
export function caretAfterEdit(before: string, after: string): number {
  const shorter = Math.min(before.length, after.length);
  let sameStart = 0;
  while (sameStart < shorter && before[sameStart] === after[sameStart]) sameStart++;
  let sameEnd = 0;
  while (sameStart + sameEnd < shorter && before.at(-1 - sameEnd) === after.at(-1 - sameEnd))
    sameEnd++;
  return after.length - sameEnd;
}

/** Those who were picked and whom the text still names. Undefined for nobody. */
export function stillMentioned({ text, mentions = [] }: Content): PickedPerson[] | undefined {
  const named = locateMentions(text, mentions).slice(0, limits.message.mentions);
  return named.length > 0 ? named.map(({ id, name }) => ({ id, name })) : undefined;
}

/** The beginning of a name that is being typed after an "@", if one is. */
export function nameBeingTyped(
  { text, mentions = [] }: Content,
  caret: number
): string | undefined {
  const typed = UNFINISHED_MENTION.exec(text.slice(0, caret))?.[1];
  if (typed === undefined || typed.length > limits.profile.nameLength) return undefined;
  const start = caret - `@${typed}`.length;
  return locateMentions(text, mentions).some(picked => picked.start === start) ? undefined : typed;
}

/** Finishes the mention that is being typed. */
export function withPicked(
  { text, mentions = [] }: Content,
  caret: number,
  { id, name }: PickedPerson
): Pick<Content, 'text' | 'mentions'> {
  const start = text.lastIndexOf('@', caret - 1);
  // Their order tells two people of one name apart.
  const inOrder = [...locateMentions(text, mentions), { id, name, start }].sort(
    (a, b) => a.start - b.start
  );
  const finished = `${text.slice(0, start)}@${name} ${text.slice(caret).replace(/^ /, '')}`;
  return { text: finished, mentions: stillMentioned({ text: finished, mentions: inOrder }) };
}
