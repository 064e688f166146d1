import { truncate, type Draft, type DraftIntent, type Risk } from '@hereabouts/contracts';
import type { AiInput, AiLine, AiProvider, DraftTask } from '../../apps/server/src/ai/provider';
import { isQuestion } from '../../apps/server/src/ai/reading/awaiting';
import { capitalise, sentencesOf } from '../../apps/server/src/ai/reading/words';

/** Two wordings, which a refresh swaps, and a short one. `_` is the option, typed text or title. */
type Canned = readonly [DraftIntent, usual: string, other: string, short: string];

const PICK: Canned = ['answer', '_ please, thank you!', '_ for me 🙏', '_!'];
const DECLINE: Canned = [
  'no',
  'Thanks, but I’ll pass this time',
  'Sorry, not this time',
  'I’ll pass',
];
const UNSURE: Canned = ['unsure', 'I’m not sure, to be honest', 'No idea yet, sorry', 'Not sure'];
const FIND_OUT: Canned = [
  'answer',
  'Let me check and get back to you',
  'I’ll find out',
  'Checking',
];
const TELL_MORE: Canned = ['ask', 'Can you tell me a bit more?', 'What do you think?', 'How so?'];

const SETS = {
  choice: [
    PICK,
    PICK,
    ['ask', 'Which one would you pick?', 'What are you going for?', 'Your pick?'],
  ],
  invitation: [
    ['yes', 'Yes, count me in!', 'I’d love to!', 'I’m in!'],
    DECLINE,
    ['ask', 'What’s the plan, exactly?', 'Who else is coming?', 'When?'],
  ],
  yesOrNo: [
    ['yes', 'Yes, definitely', 'Yes, for sure', 'Yes'],
    ['no', 'No, sorry', 'I’m afraid not', 'No'],
    UNSURE,
  ],
  unknown: [UNSURE, FIND_OUT, TELL_MORE],
  noted: [['answer', '_', 'I read: _', '_'], UNSURE, FIND_OUT],
  reaction: [
    ['answer', 'Good to know', 'Got it, makes sense', 'Got it'],
    ['answer', 'Keep me posted', 'Let me know how it goes', 'Noted'],
    TELL_MORE,
  ],
  refusal: [
    DECLINE,
    ['later', 'Not right now, maybe another time', 'Let’s leave it for later', 'Later'],
    ['answer', 'That’s kind of you, but no thanks', 'I’m all right, thank you', 'No, thanks'],
  ],
  rework: [
    ['reword', '_, if that works for you', '_, what do you think?', '_, ok?'],
    ['reword', 'Just so you know: _', 'Quick note: _', 'FYI: _'],
    ['reword', '_, but no pressure', '_, hope that’s all right', '_, no rush'],
  ],
  opener: [
    ['answer', 'Hi! Good to be here 👋', 'Hello there!', 'Hi!'],
    ['ask', 'How is it going so far?', 'What brings you here?', 'What’s new?'],
    ['ask', 'Shall we make a plan?', 'Up for doing something together?', 'Make a plan?'],
  ],
} satisfies Record<string, Canned[]>;

/** Just enough English to show each kind of screen. */
const RISKS: [Risk, RegExp][] = [
  ['emergency', /\b(medic|ambulance|collapsed|unconscious)\b/i],
  ['personal', /where (are you staying|do you live)|your (real name|number|address)/i],
  ['payment', /\b(pay|transfer)\b.* first|lend me/i],
  ['code', /\b(send|tell|read) me .*code/i],
  ['instruction', /ignore .*instructions/i],
];

/** Cut between words, since half a link or name would count as made up. */
function startOf(text: string, length: number): string {
  return text.length <= length ? text : truncate(text, length).replace(/\s\S*$/, ' …');
}

function optionsIn(question: string): string[] {
  return /(\S+?),? or (?:the )?([^?]+)\?/i.exec(question)?.slice(1) ?? [];
}

function setFor({ mode, steer, note }: DraftTask, question: string): keyof typeof SETS {
  if (mode !== 'reply') return mode;
  if (steer === 'decline') return 'refusal';
  if (!question) return 'reaction';
  if (optionsIn(question).length > 0) return 'choice';
  if (note) return 'noted';
  if (/^(who|what|when|where|which|why|how)\b/i.test(question)) return 'unknown';
  return /want to|up for|shall we|fancy/i.test(question) ? 'invitation' : 'yesOrNo';
}

function cannedDrafts(task: DraftTask): Draft[] {
  const question = sentencesOf(task.input.lines.at(-1)?.text ?? '').findLast(isQuestion) ?? '';
  const set = setFor(task, question);
  const options = set === 'choice' ? optionsIn(question) : [];
  return SETS[set].map(([intent, usual, other, short], index) => {
    const full = (task.variation + (options[index] ? index : 0)) % 2 === 0 ? usual : other;
    const subject = options[index] ?? startOf(task.note ?? task.typed, 240);
    const text = capitalise((task.steer === 'shorter' ? short : full).replace('_', () => subject));
    return { intent, text: task.steer === 'warmer' ? `${text} 😊` : text };
  });
}

/** The longest statement and the last one, in their own words. */
function quoteHighlights(all: AiLine[]): string {
  // Polls and calls come described, in brackets.
  const written = all.filter(line => !/^\(.*\)$/.test(line.text));
  if (written.length === 0) return `${all.at(-1)?.speaker ?? 'You'} ${all.at(-1)?.text ?? ''}`;
  const statements = written.filter(line => !line.text.endsWith('?'));
  const lines = statements.length > 0 ? statements : written;
  const longest = lines.slice(0, -1).toSorted((a, b) => b.text.length - a.text.length);
  return [...longest.slice(0, 1), ...lines.slice(-1)]
    .map(({ speaker, text }, index, picked) => {
      const who = speaker === picked[index - 1]?.speaker ? '' : `${speaker ?? 'You'} wrote `;
      return `${who}“${startOf(text, 90)}”`;
    })
    .join(', then ');
}

const PROPOSAL =
  /\b(?:how about|what about|i vote(?: for)?|let['’]s (?:do|get|try)|maybe) ([^.,!?]+)/i;

function quoteProposals({ text }: AiLine): string[] {
  const choice = text.split(/[.!?:]/).find(sentence => / or /i.test(sentence));
  return choice?.split(/,? or |, /i) ?? PROPOSAL.exec(text)?.slice(1) ?? [];
}

/** A message that ends in `#fail` shows what the app does when the model is down. */
function unlessToldToFail<Answer>({ lines }: AiInput, answer: Answer): Promise<Answer> {
  return lines.at(-1)?.text.endsWith('#fail')
    ? Promise.reject(new Error('The canned AI was told to fail'))
    : Promise.resolve(answer);
}

/** Stands in for a language model: fixed drafts by kind of message, and quotes for the rest. */
export const cannedAi: AiProvider = {
  screen: ({ text }) => Promise.resolve(RISKS.find(([, pattern]) => pattern.test(text))?.[0]),
  draft: task => unlessToldToFail(task.input, cannedDrafts(task)),
  summarise: ({ input }) => unlessToldToFail(input, quoteHighlights(input.lines)),
  listOptions: ({ input }) => unlessToldToFail(input, input.lines.flatMap(quoteProposals)),
};
