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

/** Two wordings, which a refresh swaps, and a short one. `_` is the option or the typed text. */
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
  soften: ['_, but no pressure', '_, hope that’s all right', '_ 🙂'],
};

const QUESTIONS: Partial<Record<Situation, Wordings>> = {
  choice: ['Which one would you pick?', 'What are you going for?', 'Your pick?'],
  invitation: ['What’s the plan, exactly?', 'Who else is coming?', 'When?'],
  opening: ['How is it going so far?', 'What brings you here?', 'What’s new?'],
  greeting: ['How is your day going?', 'What are you up to?', 'How are you?'],
  thanks: ['Do you need anything else?', 'Did it all work out?', 'All good?'],
  prying: ['Why do you ask?', 'What makes you ask?', 'Why?'],
};

function cannedDraft(task: DraftTask, { intent, option }: DraftSlot, index: number): string {
  // Canned words know no facts, so an open question gets a promise to find out.
  const known = intent === 'answer' && !option ? 'check' : intent;
  const [usual, other, short] = (intent === 'ask' && QUESTIONS[task.situation]) || BY_INTENT[known];
  const full = (task.variation + (option ? index : 0)) % 2 === 0 ? usual : other;
  const wording = task.steer === 'shorter' ? short : full;
  const text = capitalise(wording.replace('_', () => option ?? truncate(task.typed, 240)));
  return task.steer === 'warmer' ? `${text} 😊` : text;
}

/** The longest statement and the last one, in their own words. */
function quoteHighlights(all: AiLine[]): string {
  const statements = all.filter(line => !/^\(|\?$/.test(line.text));
  const lines = statements.length > 0 ? statements : all;
  const longest = lines.slice(0, -1).toSorted((a, b) => b.text.length - a.text.length);
  return [...longest.slice(0, 1), ...lines.slice(-1)]
    .map(({ speaker, text }, index, picked) => {
      const who = speaker === picked[index - 1]?.speaker ? '' : `${speaker ?? 'You'} wrote `;
      return `${who}“${truncate(text, 90)}”`;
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
