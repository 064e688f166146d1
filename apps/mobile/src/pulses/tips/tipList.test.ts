import { expect, it } from 'vitest';
import { liveTips, withTip } from './tipList';

const NOW = Date.parse('2030-06-01T18:00:00Z');
const tip = (version: number, more = {}) => ({
  message: { seq: 1 },
  confirmations: version,
  fadesAt: '2030-06-01T19:00:00Z',
  version,
  ...more,
});
const hear = news => news.reduce((held, heard) => withTip(held, heard, NOW), []);

it('keeps the latest count and my own answer, whichever arrives first', () => {
  const myAnswer = { stillTrue: true };
  const news = [tip(2, { myAnswer }), tip(3)];
  for (const order of [news, [...news].reverse()])
    expect(hear(order)).toEqual([tip(3, { myAnswer })]);
});

it('does not bring an ended tip back for a late reply', () => {
  const ended = tip(3, { fadesAt: '2030-06-01T18:00:00Z' });
  const other = tip(1, { message: { seq: 2 } });
  expect(liveTips(hear([ended, other, tip(2)]), NOW)).toEqual([other]);
});
