import { z } from 'zod';
import { idSchema } from './common';
import { truncate } from './text';

/** Somebody whom a writer has picked, and the name that they wrote after an "@". */
export const pickedPersonSchema = z.object({
  /** A `Person.id`: in a pulse a persona's, never an account's. */
  id: idSchema,
  name: z.string().min(1),
});
export type PickedPerson = z.infer<typeof pickedPersonSchema>;

export const mentionSchema = z.object({
  id: idSchema,
  /** As they are called now, which is also what the text says. */
  name: z.string(),
  /** Where its "@" is in the text, in UTF-16 code units. */
  start: z.int(),
});
export type Mention = z.infer<typeof mentionSchema>;

export interface MentioningText<Kind extends Mention = Mention> {
  text: string;
  /** In the order of the text. Left out when there are none. */
  mentions?: Kind[];
}

export function mentionEnd({ start, name }: Pick<Mention, 'start' | 'name'>): number {
  return start + '@'.length + name.length;
}

/** "@Sam" is not in "@Samira". Scripts without case have no spaces to go by, as in "@田中さん". */
const CONTINUES_WORD = /[\p{Ll}\p{Lu}\p{N}]/u;

/** Finds one "@name" for each picked person, and leaves out those whom the text no longer names. */
export function locateMentions(text: string, picked: readonly PickedPerson[]): Mention[] {
  const mentions: Mention[] = [];
  // Longest first, or "Sam" would take the beginning of "@Sam 2".
  for (const { id, name } of [...picked].sort((a, b) => b.name.length - a.name.length)) {
    const isFree = (start: number, end = mentionEnd({ start, name })): boolean =>
      !CONTINUES_WORD.test(text.charAt(end)) &&
      mentions.every(other => end <= other.start || start >= mentionEnd(other));
    let start = text.indexOf(`@${name}`);
    while (start >= 0 && !isFree(start)) start = text.indexOf(`@${name}`, start + 1);
    if (start >= 0) mentions.push({ id, name, start });
  }
  return mentions.sort((a, b) => a.start - b.start);
}

/** Writes another name after each "@", so that a text follows the people it mentions. */
export function renameMentions<Kind extends Mention>(
  { text, mentions }: MentioningText<Kind>,
  nameOf: (mention: Kind) => string
): MentioningText<Kind> {
  if (!mentions) return { text };
  let written = '';
  let readTo = 0;
  const renamed = mentions.map(mention => {
    written += text.slice(readTo, mention.start);
    const moved = { ...mention, name: nameOf(mention), start: written.length };
    written += `@${moved.name}`;
    readTo = mentionEnd(mention);
    return moved;
  });
  return { text: written + text.slice(readTo), mentions: renamed };
}

/** The text cut short, with the mentions that begin in what is left. */
export function excerptOf({ text, mentions }: MentioningText, length: number): MentioningText {
  const excerpt = truncate(text, length);
  const kept = mentions?.filter(({ start }) => excerpt[start] === '@');
  return { text: excerpt, mentions: kept?.length ? kept : undefined };
}

/** Whether what was typed after an "@" may mean this name. Both are given as `foldedWords`. */
export function beginsName(typed: string[], name: string[]): boolean {
  return typed.every(beginning => name.some(word => word.startsWith(beginning)));
}
