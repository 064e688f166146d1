import { cleanLine, limits, type PollOptionsRequest } from '@hereabouts/contracts';
import { OutputCheck } from './outputCheck';
import type { AiProvider } from './provider';
import { capitalise, gist, mostlyAmong, phrasesIn, wordsOf } from './reading/words';
import { inputOf, type Scene } from './scene';

/** With more words than this, what names an earlier option is a remark about it. */
const OPTION_WORDS = 4;

/** Options from what people said: one that is not mostly their words is dropped. */
export async function suggestPollOptions(
  provider: AiProvider,
  scene: Scene,
  { question = '', options = [] }: Omit<PollOptionsRequest, 'conversationId'>,
  signal: AbortSignal
): Promise<string[]> {
  const input = inputOf(scene, scene.messages, question);
  const check = new OutputCheck(input, scene.accountName, { typed: question });
  const said = new Set(scene.messages.flatMap(message => wordsOf(message.text)));

  const typed = options.filter(Boolean);
  const taken = new Set([question, ...typed].map(gist));
  const fresh: string[] = [];
  for (const proposed of await provider.listOptions({ input, question }, signal)) {
    const option = capitalise(cleanLine(proposed));
    if (taken.has(gist(option)) || !mostlyAmong(wordsOf(option), said)) continue;
    if (option.split(' ').length > OPTION_WORDS && fresh.some(phrasesIn(option))) continue;
    if (!check.passes(option, limits.poll.optionLength)) continue;
    taken.add(gist(option));
    fresh.push(option);
  }
  return fresh.slice(0, limits.poll.maxOptions - typed.length);
}
