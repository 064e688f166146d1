import type { Draft, Drafts, DraftSteer, Risk } from '@hereabouts/contracts';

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
  /** ISO 639-1, or null where too little was written to tell. */
  language: string | null;
}

export interface ScreenTask {
  input: AiInput;
  text: string;
}

export interface DraftTask {
  /** In a reply, its last line is the one to answer. */
  input: AiInput;
  mode: Drafts['mode'];
  amongStrangers: boolean;
  /** What the asker has in the composer. */
  typed: string;
  /** Something said earlier that may hold the answer. */
  note: string | undefined;
  /** Whether the asker often uses emoji in this conversation. */
  emoji: boolean;
  steer: DraftSteer | undefined;
  /** 0 asks for the likeliest words; each other number asks for different ones. */
  variation: number;
}

export interface SummaryTask {
  input: AiInput;
  /** Whether any of a text would pass the check that follows, so that it is worth keeping. */
  isUsable: (text: string) => boolean;
}

export interface OptionsTask {
  input: AiInput;
  /** Empty when the poll has no question yet. */
  question: string;
}

/**
 * Reads and writes the words. What it is shown is decided before, and what it writes is checked
 * after. Each call rejects on failure, and once `signal` aborts.
 */
export interface AiProvider {
  screen(task: ScreenTask, signal: AbortSignal): Promise<Risk | undefined>;
  /** Three drafts. `onReady` may hear of the first ones earlier. */
  draft(task: DraftTask, signal: AbortSignal, onReady: (drafts: Draft[]) => void): Promise<Draft[]>;
  summarise(task: SummaryTask, signal: AbortSignal): Promise<string>;
  listOptions(task: OptionsTask, signal: AbortSignal): Promise<string[]>;
}
