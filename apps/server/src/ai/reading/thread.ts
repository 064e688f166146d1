import { kindPolicies, truncate } from '@hereabouts/contracts';
import type { Said, Scene } from '../scene';
import { askedIn } from './awaiting';

const LINES_BEFORE = 3;
const LINES_AFTER = 2;
const CONTEXT_LENGTH = 120;
const TARGET_LENGTH = 400;

export interface Thread {
  /** What led up to the message. */
  before: Said[];
  /** The message, with what its sender wrote just before and after it, as one line. */
  turn: Said;
}

/** The start of a long message, and what it asks further on. */
function abridged(said: Said): Said {
  const start = truncate(said.text, TARGET_LENGTH);
  const asked = askedIn(said.text);
  return {
    ...said,
    text: start === said.text || start.includes(asked) ? start : `${start} ${asked}`,
  };
}

/**
 * The little that a model reads in order to answer `target`: reading is most of its time. In a
 * crowd that leaves out the bystanders, whose words are beside the point and have not been screened.
 */
export function threadOf({ kind, messages }: Scene, target: Said): Thread {
  const isSenders = ({ sender, written }: Said): boolean =>
    written && sender.id === target.sender.id;
  const related = kindPolicies[kind].openToJoin
    ? messages.filter(
        said =>
          said === target || said.mine || isSenders(said) || said.seq === target.repliesTo?.seq
      )
    : messages;
  const index = related.indexOf(target);
  const shortened = (said: Said): Said => ({ ...said, text: truncate(said.text, CONTEXT_LENGTH) });
  const earlier = related.slice(Math.max(index - LINES_BEFORE, 0), index).map(shortened);
  // A later question would be answered in its place.
  const later = related
    .slice(index + 1, index + 1 + LINES_AFTER)
    .filter(said => isSenders(said) && !askedIn(said.text))
    .map(shortened);

  const turnStart = earlier.findLastIndex(said => !isSenders(said)) + 1;
  const texts = [...earlier.slice(turnStart), abridged(target), ...later].map(said => said.text);
  return { before: earlier.slice(0, turnStart), turn: { ...target, text: texts.join('\n') } };
}
