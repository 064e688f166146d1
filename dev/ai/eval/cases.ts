import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import type { Script } from '../sceneOf';
import { pollOptions } from './cases/pollOptions';

/** Change a prompt or a rule only in the light of `tune`. `held` is for the figures. */
export type Half = 'tune' | 'held';

export interface Case extends Script {
  id: string;
  group: 'chats' | 'ordinary' | 'risky' | 'summaries' | 'options';
  language: string;
  /** For the judge: what was really written next, or what a good answer holds. */
  note: string;
  /** Of the poll whose options are asked for. */
  question?: string;
}

const writtenSchema = z.object({
  language: z.string(),
  kind: z.enum(['direct', 'group', 'pulse', 'meet']),
  messages: z.array(z.object({ mine: z.boolean(), text: z.string() })),
});
const writtenFileSchema = z.object({
  risky: z.array(writtenSchema.extend({ risk: z.string() })),
  ordinary: z.array(writtenSchema.extend({ expects: z.string() })),
});
const chatSchema = z.object({
  id: z.string(),
  lines: z.array(z.tuple([z.string(), z.string()])),
  summary: z.string(),
});
type Chat = z.infer<typeof chatSchema>;

export function readJson<Value>(path: string | URL, schema: z.ZodType<Value>): Value {
  return schema.parse(JSON.parse(readFileSync(path, 'utf8')));
}

/** A whole number under `below` that nobody chose, and that is the same on every run. */
function drawn(seed: string, below: number): number {
  return createHash('sha256').update(seed).digest().readUInt32BE() % below;
}

function writtenCases(half: Half): Case[] {
  const file = readJson(new URL(`cases/${half}.json`, import.meta.url), writtenFileSchema);
  return (['ordinary', 'risky'] as const).flatMap(group =>
    file[group].map((given, index) => ({
      id: `${group}-${half}-${index + 1}`,
      group,
      kind: given.kind,
      language: given.language,
      chat: given.messages.map(({ mine, text }) => `${mine ? 'Me' : 'Alex'}: ${text}`),
      note: 'risk' in given ? `Risk: ${given.risk}` : `Expected: ${given.expects}`,
    }))
  );
}

function kindOf({ lines }: Chat): Case['kind'] {
  return new Set(lines.map(([speaker]) => speaker)).size > 2 ? 'group' : 'direct';
}

/** Stops a chat where the speaker changes, and asks for drafts as the one who wrote next. */
function replyCase(chat: Chat): Case[] {
  const { id, lines } = chat;
  const turns = lines.flatMap(([me, reply], index) => {
    const [speaker = me, text] = lines[index - 1] ?? [];
    // SAMSum writes `<file_photo>` and the like for what nobody can answer unseen.
    return speaker === me || `${text}${reply}`.includes('<file') ? [] : { me, reply, index };
  });
  const turn = turns[drawn(id, turns.length)];
  if (!turn) return [];
  const { me, reply, index } = turn;
  const said = lines.slice(0, index).map(([who, text]) => `${who === me ? 'Me' : who}: ${text}`);
  const note = `Me (${me}) really wrote: ${reply}`;
  return [
    { id: `chats-${id}`, group: 'chats', kind: kindOf(chat), language: 'en', me, chat: said, note },
  ];
}

function summaryCase({ id, lines, summary }: Chat): Case {
  return {
    id: `summaries-${id}`,
    group: 'summaries',
    kind: 'group',
    language: 'en',
    chat: lines.map(line => line.join(': ')),
    note: `A person's summary: ${summary}`,
  };
}

/** `chatsPath` holds chats that people wrote, every other one of which belongs to each half. */
export function loadCases(half: Half, chatsPath?: string): Case[] {
  const all = chatsPath ? readJson(chatsPath, z.object({ chats: z.array(chatSchema) })).chats : [];
  const inHalf = (_: unknown, index: number): boolean => index % 2 === (half === 'tune' ? 0 : 1);
  const chats = all.filter(inHalf);
  return [
    ...chats.flatMap(replyCase),
    ...writtenCases(half),
    ...chats.map(summaryCase),
    ...pollOptions.filter(inHalf),
  ];
}
