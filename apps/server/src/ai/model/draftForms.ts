import type { Draft, DraftIntent } from '@hereabouts/contracts';

/**
 * The sets of three that a model can write, as JSON keys. By its first key it picks the set that
 * suits the message, in any language, and each key then tells it what the next draft is to say.
 */
export const FORMS = {
  yesOrNo: ['yes', 'no', 'ask'],
  choice: ['first', 'second', 'either'],
  unknown: ['dunno', 'help', 'ask'],
  opinion: ['opinion', 'opposite', 'ask'],
  reaction: ['react', 'add', 'ask'],
  noted: ['noted', 'dunno', 'ask'],
  guarded: ['refuse', 'deflect', 'ask'],
  refusal: ['no', 'later', 'pass'],
  rework: ['finished', 'reworded', 'politer'],
  opener: ['greet', 'ask', 'suggest'],
} as const;
export type Form = keyof typeof FORMS;

/** Only keys that a small model reliably lives up to become labels. */
const INTENTS: Partial<Record<string, DraftIntent>> = {
  yes: 'yes',
  no: 'no',
  dunno: 'unsure',
  later: 'later',
  ask: 'ask',
  ...Object.fromEntries(FORMS.rework.map(key => [key, 'reword'])),
};

const FINISHED_FIELD = /"(\w+)"\s*:\s*("(?:[^"\\\p{Cc}]|\\["\\/bfnrt]|\\u[\da-fA-F]{4})*")/gu;

/** The drafts that are complete in a JSON object, which may still be being written. */
export function draftsIn(json: string): Draft[] {
  return [...json.matchAll(FINISHED_FIELD)].map(([, key = '', text = '']) => ({
    text: JSON.parse(text) as string,
    intent: INTENTS[key] ?? 'answer',
  }));
}
