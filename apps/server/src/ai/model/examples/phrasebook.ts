import type { Situation } from '../../provider';

/** What prompts the drafts (a message, a title or typed text), then one draft for each slot. */
export type Sample = readonly [cue: string, ...drafts: string[]];

/**
 * A worked example of each task. Small models follow an example far better than a rule, and keep
 * to a language only when the example is in it.
 */
export type Phrasebook = Record<Situation, Sample> & {
  /** What the examples are about, which must not stray into real drafts. */
  subjects: string[];
  /** Of the choice. */
  options: string[];
  /** What answers the question. */
  fact: string;
  /** An invitation, answered under each steer. */
  shorter: Sample;
  warmer: Sample;
  /** Messages from Ines and Tom in turn. */
  backlog: string[];
  summary: string;
};
