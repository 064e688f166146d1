import type { Conversation } from '@hereabouts/contracts';
import { expect, it } from 'vitest';
import { subtitleOf } from './subtitle';

it.each([
  [390, 3, '22 people · you are Daring Rabbit'],
  [390, 30, '22 people · as Daring Rabbit'],
  [430, 30, '22 people · you are Daring Rabbit'],
  [320, 30, 'You are Daring Rabbit'],
])('leaves my alias whole at %i pt, after %i messages', (width, seq, subtitle) => {
  const me = { name: 'Daring Rabbit', kind: 'alias' };
  const pulse = { me, participantCount: 22, lastMessage: { seq } } as Conversation;
  expect(subtitleOf(pulse, width)).toBe(subtitle);
});
