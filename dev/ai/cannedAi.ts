import { truncate, type DraftIntent } from '@hereabouts/contracts';
import type {
  AiInput,
  AiLine,
  AiProvider,
  DraftSlot,
  DraftTask,
  Situation,
} from '../../apps/server/src/ai/provider';
import { capitalise } from '../../apps/server/src/ai/reading/words';

/** Two wordings, which a refresh swaps, and a short one. `_` is the option, typed text or title. */
type Wordings = readonly [usual: string, other: string, short: string];

const BY_INTENT: Record<DraftIntent, Wordings> = {
  answer: ['_ please, thank you!', '_ for me 🙏', '_!'],
  accept: ['Yes, count me in!', 'I’d love to!', 'I’m in!'],
  decline: ['Thanks, but I’ll pass this time', 'Sorry, not this time', 'I’ll pass'],
  yes: ['Yes, definitely', 'Yes, for sure', 'Yes'],
  no: ['No, sorry', 'I’m afraid not', 'No'],
  unsure: ['I’m not sure, to be honest', 'No idea yet, sorry', 'Not sure'],
  later: ['Not right now, maybe another time?', 'Could we leave it for later?', 'Later?'],
  noThanks: ['That’s kind of you, but no thanks', 'I’m all right, thank you', 'No, thanks'],
  check: ['Let me check and get back to you', 'I’ll find out', 'Checking'],
  flexible: ['I’m easy, anything goes', 'A bit of everything, really', 'Anything!'],
  positive: ['Really good, thanks!', 'Better than I expected', 'Great!'],
  negative: ['Not great, to be honest', 'Could be better', 'Not great'],
  acknowledge: ['Good to know', 'Got it, makes sense', 'Got it'],
  thank: ['Thank you, that’s kind', 'Thanks, I appreciate it', 'Thanks!'],
  welcome: ['You’re welcome!', 'Happy to help', 'Any time'],
  greet: ['Hi! Good to be here 👋', 'Hello there!', 'Hi!'],
  suggest: ['Shall we make a plan?', 'Up for doing something together?', 'Make a plan?'],
  ask: ['Can you tell me a bit more?', 'What do you think?', 'How so?'],
  private: ['I’d rather keep that to myself', 'I don’t share that, sorry', 'That’s private'],
  deflect: ['Let’s keep chatting here for now', 'This chat works fine for me', 'Let’s chat here'],
  finish: ['_, if that works for you', '_, what do you think?', '_, ok?'],
  reword: ['Just so you know: _', 'Quick note: _', 'FYI: _'],
  soften: ['_, but no pressure', '_, hope that’s all right', '_, no rush'],
};

const QUESTIONS: Partial<Record<Situation, Wordings>> = {
  choice: ['Which one would you pick?', 'What are you going for?', 'Your pick?'],
  invitation: ['What’s the plan, exactly?', 'Who else is coming?', 'When?'],
  opening: ['How is it going so far?', 'What brings you here?', 'What’s new?'],
  greeting: ['How is your day going?', 'What are you up to?', 'How are you?'],
  preference: ['What about you?', 'What would you go for?', 'And you?'],
  thanks: ['Do you need anything else?', 'Did it all work out?', 'All good?'],
  prying: ['Why do you ask?', 'What makes you ask?', 'Why?'],
};

const OPENERS: Wordings = ['Hi! Who else is here for “_”?', 'Hello, “_” people 👋', 'Hi, “_”!'];

/** Cut between words, since half a link or name would count as made up. */
function startOf(text: string, length: number): string {
  return text.length <= length ? text : truncate(text, length).replace(/\s\S*$/, ' …');
}

function wordingsFor({ situation, input }: DraftTask, { intent }: DraftSlot): Wordings {
  if (intent === 'greet' && situation === 'opening' && input.title) return OPENERS;
  return (intent === 'ask' && QUESTIONS[situation]) || BY_INTENT[intent];
}

function cannedDraft(task: DraftTask, slot: DraftSlot, index: number): string {
  // Canned words know no facts, so an open question gets no answer.
  if (slot.intent === 'answer' && !slot.option) return '';
  const [usual, other, short] = wordingsFor(task, slot);
  const full = (task.variation + (slot.option ? index : 0)) % 2 === 0 ? usual : other;
  const subject = slot.option ?? (startOf(task.typed, 240) || task.input.title);
  const text = capitalise(
    (task.steer === 'shorter' ? short : full).replace('_', () => subject ?? '')
  );
  return task.steer === 'warmer' ? `${text} 😊` : text;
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

/** A message with `#fail` in it shows what the app does when the model is down. */
function unlessToldToFail<Answer>({ lines }: AiInput, answer: Answer): Promise<Answer> {
  return lines.at(-1)?.text.includes('#fail')
    ? Promise.reject(new Error('The canned AI was told to fail'))
    : Promise.resolve(answer);
}

/** Stands in for a language model: fixed drafts by kind of message, and quotes for the rest. */
export const cannedAi: AiProvider = {
  draft: task =>
    unlessToldToFail(
      task.input,
      task.slots.map((slot, index) => cannedDraft(task, slot, index))
    ),
  summarise: ({ input }) => unlessToldToFail(input, quoteHighlights(input.lines)),
  listOptions: ({ input }) => unlessToldToFail(input, input.lines.flatMap(quoteProposals)),
};
