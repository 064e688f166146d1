import { foldText, limits, truncate, type DraftSource } from '@hereabouts/contracts';
import type { EntityManager } from 'typeorm';
import { readPins, type Viewer } from '../conversations';
import type { MessageSearch } from '../search/messageSearch';
import { asks } from '../search/questions/question';
import { excerptOf } from './reading/awaiting';
import type { Said } from './scene';

const CANDIDATES = 5;
/** The share of the question that a message must cover. No source is better than a wrong one. */
const LEAST_MATCH = 0.5;

/** The best answer to a question that a pulse already holds. A tip or a pin beats a plain message. */
export async function findSource(
  manager: EntityManager,
  search: MessageSearch,
  viewer: Viewer,
  question: Said
): Promise<DraftSource | undefined> {
  const asked = excerptOf(question).text;
  if (!asks(foldText(asked))) return undefined;
  const [{ answers }, pins] = await Promise.all([
    search.ask([viewer], asked, CANDIDATES),
    readPins(manager, viewer),
  ]);
  const pinned = new Set(pins.map(pin => pin.message.seq));
  const sources = answers.flatMap(({ message, match, tip }): DraftSource[] => {
    const { seq, sender } = message;
    const text = message.type === 'text' ? message.text : undefined;
    if (!text || seq === question.seq || match < LEAST_MATCH || asks(foldText(text))) return [];
    const unlessTip = pinned.has(seq) ? 'pin' : 'message';
    return [
      { seq, sender, text: truncate(text, limits.ai.draftLength), kind: tip ? 'tip' : unlessTip },
    ];
  });
  return sources.find(({ kind }) => kind !== 'message') ?? sources[0];
}
