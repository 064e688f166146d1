import { MINUTE_MS, type Message } from '@hereabouts/contracts';
import { describe, expect, it } from 'vitest';
import { aMessage, me } from '../../../../../test/chat/builders';
import type { Outgoing } from '../engine/state';
import { buildRows } from './rows';

const LATE_EVENING = new Date(2027, 0, 7, 23, 40).getTime();

const at = (minutes: number) => LATE_EVENING + minutes * MINUTE_MS;

const said = (seq: number, minutes: number, fields?: Partial<Message>) =>
  aMessage({ seq, text: `${seq}`, createdAt: new Date(at(minutes)).toISOString(), ...fields });

const unsent = (text: string, minutes: number, failure?: Outgoing['failure']): Outgoing => ({
  text,
  failure,
  clientId: text,
  conversationId: 'here',
  queuedAt: at(minutes),
});

/** Brackets mark where a group of bubbles starts and ends. */
function sketch(messages: Message[], rest?: Partial<Parameters<typeof buildRows>[0]>, fromSeq = 0) {
  const history = { messages, fromSeq, syncedRev: 0, epoch: 0 };
  return buildRows({ history, unsent: [], me, readSeq: 0, ...rest })
    .map(row => {
      if (row.kind === 'removed') return `removed:${row.count}`;
      if (row.kind !== 'message') return row.kind;
      const words = [row.message.text, row.status].filter(Boolean).join(':');
      return `${row.startsGroup ? '[' : ''}${words}${row.endsGroup ? ']' : ''}`;
    })
    .join(' ');
}

describe('rows', () => {
  it('group one sender until a pause, another voice or a new day', () => {
    const mine = { mine: true };
    const messages = [said(1, 0), said(2, 1), said(3, 9), said(4, 19, mine), said(5, 21, mine)];
    expect(sketch(messages, { readSeq: 4 })).toBe('day [1 2] [3] [4:read] day [5:sent]');
  });

  it('part a group at the unread divider', () => {
    const messages = [said(1, 0), said(2, 0), said(3, 0)];
    expect(sketch(messages, { unread: { seq: 2, count: 2 } })).toBe('day [1] unread [2 3]');
  });

  it('leave a failed message where it was written, and put a queued one last', () => {
    const waiting = [unsent('a', 1, 'refused'), unsent('b', 2)];
    expect(sketch([said(1, 0), said(2, 3)], { unsent: waiting })).toBe(
      'day [1] [a:failed] [2] [b:queued]'
    );
  });

  it('fold a run of removed messages into one line, which parts the group around it', () => {
    const messages = [1, 2, 3, 4, 5, 6].map(seq =>
      said(seq, 0, { deleted: [1, 5].includes(seq) ? undefined : 'removed' })
    );
    expect(sketch(messages)).toBe('day [1] removed:3 [5] [6]');
  });

  it('do not change when an earlier page arrives', () => {
    const messages = Array.from({ length: 100 }, (_, n) => said(n + 1, n));
    const newestPage = sketch(messages.slice(50), {}, 51);
    expect(newestPage).toMatch(/^52 53/);
    expect(sketch(messages).endsWith(` ${newestPage}`)).toBe(true);
  });
});
