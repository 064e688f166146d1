import { find } from 'linkifyjs';

interface Span {
  text: string;
  url?: string;
}

// Direction overrides can make an address read as a different one.
const DISGUISE = /[\u202A-\u202E\u2066-\u2069]/;
// Most messages hold nothing like an address, and the finder is slow, above all the first time.
const ADDRESS_LIKE = /\S[.:]\S/;

/** Splits text at its web links. No other scheme is ever opened. */
export function splitAtLinks(text: string): Span[] {
  const spans: Span[] = [];
  let done = 0;
  const searched = ADDRESS_LIKE.test(text) && !DISGUISE.test(text);
  const links = searched ? find(text, 'url', { defaultProtocol: 'https' }) : [];
  for (const { start, end, value, href } of links) {
    if (!/^https?:\/\//i.test(href)) continue;
    spans.push({ text: text.slice(done, start) }, { text: value, url: href });
    done = end;
  }
  return [...spans, { text: text.slice(done) }].filter(span => span.text);
}
