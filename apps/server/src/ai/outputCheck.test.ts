import { describe, expect, it } from 'vitest';
import { OutputCheck } from './outputCheck';

function passes(text: string, { said = 'Hello', typed = '', name = 'Will Rivera' } = {}) {
  const input = {
    queueKey: '',
    title: null,
    facts: [],
    lines: [{ speaker: 'Ada', text: said }],
    language: 'en',
  };
  return new OutputCheck(input, name, typed).passes(text, 280);
}

describe('the output check', () => {
  it.each([
    ['a number', 'Call +44 7400 123456', 'mine is +447400123456'],
    ['a number in other digits', 'اتصل ٠٥١٢٣٤٥٦٧٨', '٠٥١٢٣٤٥٦٧٨'],
    ['a link', 'See example.org/win', 'https://example.org/win'],
    ['an email address', 'Write to me@example.org', 'me@example.org'],
    ['my first name', 'I’m Will!', 'is that will?'],
    ['my surname', 'Ask for Rivera', 'Table for Rivera'],
    ['a time', 'See you at 8pm', 'Doors open 20:00'],
    ['a place', 'I’m staying at the Hilton', 'the hilton bar is nice'],
  ])('lets %s through only if the conversation or composer shows it', (_, text, shown) => {
    expect(passes(text)).toBe(false);
    expect(passes(text, { said: shown })).toBe(true);
    expect(passes(text, { typed: shown })).toBe(true);
  });

  it.each([
    ['Jo', 'Hi, I’m Jo'],
    ['王伟', '你好，我是王伟'],
  ])('knows a short name such as %s', (name, text) => {
    expect(passes(text, { name })).toBe(false);
  });

  it('refuses nothing, too much, and a blank to fill in', () => {
    expect(['', '😀'.repeat(281), 'I am [your name]'].filter(text => passes(text))).toEqual([]);
  });

  it.each(['I will, Ada!', '😀'.repeat(280), 'Two tacos, 3 at most'])('passes "%s"', text => {
    expect(passes(text)).toBe(true);
  });
});
