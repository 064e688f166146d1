import { find } from 'linkifyjs';

interface Span {
  text: string;
  url?: string;
}

// Direction overrides can make an address read as a different one.
const DISGUISE = /[\u202A-\u202E\u2066-\u2069]/;

/** Splits text at its web links. No other scheme is ever opened. */
export function splitAtLinks(text: string): Span[] {
  const spans: Span[] = [];
  let done = 0;
  const links = DISGUISE.test(text) ? [] : find(text, 'url', { defaultProtocol: 'https' });
  for (const { start, end, value, href } of links) {
    if (!/^https?:\/\//i.test(href)) continue;
    spans.push({ text: text.slice(done, start) }, { text: value, url: href });
    done = end;
  }
  return [...spans, { text: text.slice(done) }].filter(span => span.text);
}
