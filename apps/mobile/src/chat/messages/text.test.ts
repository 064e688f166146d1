import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isJustEmoji } from './emoji';
import { withoutPiledMarks } from './folding';
import { mayImitate, siteOf, splitAtLinks, splitAtNumbers } from './links';

describe('links', () => {
  it.each([
    ['See https://example.com/a?b=1.', ['https://example.com/a?b=1']],
    ['(example.com) or http://example.org', ['https://example.com', 'http://example.org']],
    ['הכתובת example.com כאן', ['https://example.com']],
    ['javascript:alert(1) file:///tmp/a tel:123 ftp://example.com me@example.com', []],
    ['\u202Ehttps://example.com/gnp.otohp', []],
  ])('in %j are %j', (text, urls) => {
    expect(splitAtLinks(text).flatMap(({ url }) => url ?? [])).toEqual(urls);
  });

  it('never change the text', () => {
    const parts = fc.array(fc.oneof(fc.webUrl(), fc.string({ unit: 'grapheme' })));
    fc.assert(
      fc.property(parts, words => {
        const spans = splitAtLinks(words.join(' '));
        expect(spans.map(({ text }) => text).join('')).toBe(words.join(' '));
      }),
      { seed: 2027 }
    );
  });
});

it('draws up to three emoji large, and nothing else', () => {
  const large = ['🎉', '❤️ 👍🏽 🇵🇹', '👩‍👩‍👧‍👦'];
  expect([...large, '🎉🎉🎉🎉', 'ok 👍', '12', '#'].filter(isJustEmoji)).toEqual(large);
});

it('cuts a pile of combining marks short, and leaves real writing alone', () => {
  expect(withoutPiledMarks(`a${'\u0E4E'.repeat(100)}b`)).toBe(`a${'\u0E4E'.repeat(8)}b`);
  const real = ['น้ำที่นี่', 'हिंदी में स्त्रियाँ', 'Tiếng Việt'.normalize('NFD'), 'ကျွန်ုပ် မြှော့်', 'བསྒྲུབས', '1️⃣'];
  expect(real.map(withoutPiledMarks)).toEqual(real);
});

it.each([
  ['https://Tickets.example:8443/pay?to=a@b.example', 'tickets.example', false],
  ['https://bank.example:x@y@scam.example/', 'scam.example', false],
  ['https://scam.example\\@bank.example', 'scam.example', false],
  ['https://b\u0430nk.example', 'b\u0430nk.example', true],
])('%s leads to the site that a browser would open', (url, site, isSuspect) => {
  expect([siteOf(url), mayImitate(site)]).toEqual([site, isSuspect]);
});

it.each([
  ['Ring 020 7946 0958, or +1 (202) 555-0142.', ['tel:+442079460958', 'tel:+12025550142']],
  ['On 08/01/2027 or 2027-01-09, 10.30-11.45, for 1,250,000', []],
])('finds the phone numbers in "%s"', (text, urls) => {
  const spans = splitAtNumbers(text, 'GB');
  expect(spans.flatMap(({ url }) => url ?? [])).toEqual(urls);
  expect(spans.map(span => span.text).join('')).toBe(text);
});
