import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js';
import { find } from 'linkifyjs';

interface Span {
  text: string;
  url?: string;
}

// Direction overrides can make an address read as a different one.
const DISGUISE = /[\u202A-\u202E\u2066-\u2069]/;
// Most messages hold nothing like an address, and the finder is slow, above all the first time.
const ADDRESS_LIKE = /\S[.:]\S/;
const NUMBER_LIKE = /(?:\p{Nd}[\p{Zs}\p{P}]{0,2}){7}/u;

/** Splits text at its web links. No other scheme is ever opened. */
export function splitAtLinks(text: string): Span[] {
  const searched = ADDRESS_LIKE.test(text) && !DISGUISE.test(text);
  const links = searched ? find(text, 'url', { defaultProtocol: 'https' }) : [];
  return splitAt(
    text,
    links.filter(({ href }) => /^https?:\/\//i.test(href))
  );
}

/** Splits text at its phone numbers. One without a country code is read as `region`'s. */
export function splitAtNumbers(text: string, region: string | null): Span[] {
  const country = region && isSupportedCountry(region) ? region : undefined;
  const searched = NUMBER_LIKE.test(text) && !DISGUISE.test(text);
  const numbers = searched ? findPhoneNumbersInText(text, country) : [];
  return splitAt(
    text,
    numbers.map(({ startsAt, endsAt, number }) => ({
      start: startsAt,
      end: endsAt,
      href: `tel:${number.number}`,
    }))
  );
}

function splitAt(text: string, links: { start: number; end: number; href: string }[]): Span[] {
  const spans: Span[] = [];
  let done = 0;
  for (const { start, end, href } of links) {
    spans.push({ text: text.slice(done, start) }, { text: text.slice(start, end), url: href });
    done = end;
  }
  return [...spans, { text: text.slice(done) }].filter(span => span.text);
}

/** Where a browser would really go: "https://bank.example@scam.example" leads to scam.example. */
export function siteOf(url: string): string {
  const authority = /^https?:[/\\]*([^/\\?#]*)/i.exec(url)?.[1] ?? '';
  return authority.replace(/^.*@|:\d*$/g, '').toLowerCase();
}

/** Letters of other scripts, and escapes that stand for them, can imitate a well-known site. */
export function mayImitate(site: string): boolean {
  return /[^a-z0-9.-]|xn--/.test(site);
}
