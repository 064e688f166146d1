import type { DraftIntent, DraftSteer } from '@hereabouts/contracts';

export interface AiLine {
  /** The name that the asker sees, or null for the asker, whose own name is never sent. */
  speaker: string | null;
  text: string;
}

/** All that a provider learns about a conversation. */
export interface AiInput {
  /** The same for all of one member's requests, so that members can take turns. */
  queueKey: string;
  title: string | null;
  /** Short sentences, such as a poll's result or the time left. */
  facts: string[];
  /** Oldest first. */
  lines: AiLine[];
  /** ISO 639-1. */
  language: string;
}

/** What the drafts have to respond to. */
export type Situation =
  | 'choice'
  | 'invitation'
  | 'yesOrNo'
  | 'opinion'
  | 'preference'
  | 'question'
  | 'prying'
  | 'order'
  | 'thanks'
  | 'greeting'
  | 'statement'
  | 'opening'
  | 'refusing'
  | 'rework';

export interface DraftSlot {
  intent: DraftIntent;
  /** In a choice, the option that this draft picks. */
  option?: string;
}

export interface DraftTask {
  input: AiInput;
  situation: Situation;
  /** Three, or more where some may have to be dropped. */
  slots: DraftSlot[];
  target: AiLine | null;
  /** What the asker has in the composer. */
  typed: string;
  /** How the asker writes in this conversation. */
  habits: { words: number; emoji: boolean };
  steer: DraftSteer | undefined;
  /** 0 asks for the likeliest words; each other number asks for different ones. */
  variation: number;
}

export interface SummaryTask {
  input: AiInput;
}

export interface OptionsTask {
  input: AiInput;
  /** Empty when the poll has no question yet. */
  question: string;
}

/**
 * Writes the words. What to write about is decided before, and what comes back is checked after,
 * so a provider is trusted with nothing. Each call rejects on failure, and once `signal` aborts.
 */
export interface AiProvider {
  /** One text for each of the task's slots, in their order. */
  draft(task: DraftTask, signal: AbortSignal): Promise<string[]>;
  summarise(task: SummaryTask, signal: AbortSignal): Promise<string>;
  listOptions(task: OptionsTask, signal: AbortSignal): Promise<string[]>;
}
