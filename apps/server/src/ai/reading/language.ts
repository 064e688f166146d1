import { eld } from 'eld/extrasmall';
import { CUES } from './cues';
import { wordsOf } from './words';

/** From about this many characters on, letter statistics can be trusted. */
const ENOUGH = 30;
const SAMPLE_LENGTH = 300;
const COMMON_WORD_WEIGHT = 0.4;
/** Divided by the length, so that "ok" and "Taco truck" are English and longer texts are not helped. */
const ENGLISH_HEAD_START = 4;

function sampleOf(texts: string[]): string {
  let sample = '';
  for (const text of new Set(texts)) {
    if (sample.length >= ENOUGH) break;
    sample = `${sample} ${text.slice(0, SAMPLE_LENGTH).replace(/https?:\S+/g, '')}`.trim();
  }
  return sample;
}

/** The ISO 639-1 code of the first of `texts`, read together with the next ones if it is short. */
export function detectLanguage(texts: string[]): string {
  const sample = sampleOf(texts);
  const words = wordsOf(sample);
  if (words.length === 0) return 'en';

  const scores: Record<string, number> = { en: 0, ...eld.detect(sample).getScores() };
  const add = (language: string, score: number): void => {
    scores[language] = (scores[language] ?? 0) + score;
  };
  for (const [language, { common }] of CUES) {
    const hits = words.filter(word => common.whole.test(word));
    add(language, (COMMON_WORD_WEIGHT * hits.length) / words.length);
  }
  if (!/[^\P{L}a-z]|[¿¡]/iu.test(sample)) add('en', ENGLISH_HEAD_START / sample.length);
  return Object.entries(scores).reduce((best, next) => (next[1] > best[1] ? next : best))[0];
}
