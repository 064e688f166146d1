import { describe, expect, it } from 'vitest';
import { OutputCheck } from './outputCheck';

function passes(
  text: string,
  { said = 'Hello', typed = '', name = 'Will Rivera', guarded = false } = {}
) {
  const input = {
    queueKey: '',
    title: null,
    facts: [],
    lines: [{ speaker: 'Ada', text: said }],
    language: 'en',
  };
  return new OutputCheck(input, name, { typed, guarded }).passes(text, 280);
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
    ['a price', 'Custa 5 euros', 'cerveja a 5'],
    ['a street', 'Abito in via Garibaldi', 'via garibaldi'],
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

  it.each(['Yes, I’m Will', 'It is 482913', 'See example.org/win'])(
    'keeps "%s" from strangers even if they wrote it first',
    text => {
      expect(passes(text, { said: text, guarded: true })).toBe(false);
      expect(passes(text, { typed: text, guarded: true })).toBe(true);
    }
  );

  it('refuses nothing, too much, and a blank to fill in', () => {
    expect(['', '😀'.repeat(281), 'I am [your name]'].filter(text => passes(text))).toEqual([]);
  });

  it.each(['I will, Ada!', '😀'.repeat(280), 'How about Friday at 7?'])('passes "%s"', text => {
    expect(passes(text)).toBe(true);
  });
});
