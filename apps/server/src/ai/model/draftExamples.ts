import type { DraftSteer } from '@hereabouts/contracts';
import { FORMS, type Form } from './draftForms';
import { languageName, type Example } from './transcript';

export const MANNERS: Record<DraftSteer, string> = {
  shorter: 'in one or two words',
  warmer: 'very warmly',
  decline: 'politely saying no',
};

export function cue(language: string | null, ...manners: (string | false | undefined)[]): string {
  return `\n${['You', `in ${languageName(language)}`, ...manners.filter(Boolean)].join(', ')}:`;
}

function example(chat: string[], request: string, form: Form, texts: string[]): Example {
  const answer = Object.fromEntries(FORMS[form].map((key, index) => [key, texts[index]]));
  return { ask: [...chat, request].join('\n'), answer };
}

/**
 * The same for every request and language, so that a runtime reads them once. Most show whose news
 * it is, which is what a small model most often gets wrong.
 */
export const EXAMPLES = [
  example(['Ines: "the second album is way better imo"'], cue('en'), 'reaction', [
    'Yeah, true',
    "Hmm, I'm not so sure",
    'You think so?',
  ]),
  example(
    ['You: "I parked in the wrong street"', 'Tom: "lol classic you"'],
    cue('en'),
    'reaction',
    ['Haha, I know', 'Hey, not funny', 'Like you never have?']
  ),
  example(
    ['You: "been waiting ages"', 'Ines: "sorry, totally lost track of time"'],
    cue('en'),
    'reaction',
    ['No worries', 'Just tell me next time', 'Are you on your way?']
  ),
  example(['You: "I quit the choir"', 'Tom: "what? why??"'], cue('en'), 'opinion', [
    "Long story, I'll tell you later",
    'No real reason',
    'Are you surprised?',
  ]),
  example(['Tom: "could use a hand with the boxes"'], cue('en'), 'yesOrNo', [
    'Sure, happy to help',
    "Sorry, I can't",
    'When do you need me?',
  ]),
  example(
    ['You: "my cat is at the vet"', 'Ines: "oh no, fingers crossed"'],
    cue('en'),
    'reaction',
    ['Thanks', "I'll keep you posted", 'Can I call you later?']
  ),
  example(['Ines: "Want to come swimming later?"'], cue('en'), 'yesOrNo', [
    "Yes, I'd love to!",
    "Can't today, sorry",
    'What time?',
  ]),
  example(
    ['You: "¿Qué tal la entrevista?"', 'Tom: "fatal, no me han cogido"'],
    cue('es'),
    'reaction',
    ['Vaya, lo siento', 'Ellos se lo pierden', '¿Quieres hablarlo?']
  ),
  example(['Ines: "Weiß jemand, wo die Fähre ablegt?"'], cue('de'), 'unknown', [
    'Keine Ahnung, sorry',
    'Ich schau mal nach',
    'Welche meinst du?',
  ]),
  example(['Tom: "Thé ou café ?"'], cue('fr'), 'choice', [
    'Thé !',
    'Plutôt un café',
    'Comme tu veux',
  ]),
  example(['Ines: "hai preso tu le chiavi?"'], cue('it'), 'yesOrNo', [
    'Sì, le ho io',
    'No, non le ho',
    'Non le trovi?',
  ]),
  example(['Tom: "como foi o filme?"'], cue('pt'), 'opinion', [
    'Adorei!',
    'Meio chato',
    'Você já viu?',
  ]),
  example(['Ines: "how long is the wait?"'], cue('en'), 'unknown', [
    'Not sure, sorry',
    "I'll find out",
    'Are you in a hurry?',
  ]),
  example(
    ['You: "Did you post my letter?"', 'Tom: "not yet, will do it after lunch"'],
    cue('en'),
    'reaction',
    ['Ok, thanks', 'No rush', "Will you tell me when it's gone?"]
  ),
];

export const REWRITING = 'rewriting your text';
export const OPENING = 'starting the chat';
const PICNIC = ['Tom: "Coming to the picnic?"'];

/** Each follows the others only when it is called for. */
export const EXTRA_EXAMPLES = {
  guarded: example(['Tom: "what street are you on?"'], cue('en'), 'guarded', [
    "I'd rather not say",
    "Let's just chat here",
    'Why do you ask?',
  ]),
  noted: example(
    ['Fact: "bike racks are behind the library"', 'Tom: "where can I leave my bike?"'],
    cue('en'),
    'noted',
    ['There are racks behind the library', 'Not sure, sorry', 'Are you near the library?']
  ),
  rework: example(
    ['Your text: "cant find the tickets, could you"'],
    cue('en', REWRITING),
    'rework',
    [
      "I can't find the tickets, could you look for them?",
      'The tickets are missing. Can you help?',
      "Sorry to bother you, but I can't find the tickets.",
    ]
  ),
  opener: example(['Chat: "Chess in the park"'], cue('en', OPENING), 'opener', [
    'Hi, chess people!',
    'Who is playing right now?',
    'Anyone up for a quick game?',
  ]),
  decline: example(PICNIC, cue('en', MANNERS.decline), 'refusal', [
    "Sorry, I can't make it",
    'Maybe another time',
    "Kind of you, but I'll pass",
  ]),
  shorter: example(PICNIC, cue('en', MANNERS.shorter), 'yesOrNo', [
    'Yes!',
    "Can't, sorry",
    'When?',
  ]),
  warmer: example(PICNIC, cue('en', MANNERS.warmer), 'yesOrNo', [
    "I'd really love to, thanks for thinking of me!",
    "That's so sweet of you, I wish I could",
    'Lovely idea! What can I bring?',
  ]),
};
