import { eld } from 'eld/extrasmall';
import { CUES } from './cues';
import { wordsOf } from './words';

/** Below this many plain letters statistics mislead: they take "Taco truck queue" for French. */
const TOO_SHORT = 20;
const ENOUGH = 30;
const SAMPLE_LENGTH = 300;
const COMMON_WORD_WEIGHT = 0.4;

function sampleOf(texts: string[]): string {
  let sample = '';
  for (const text of new Set(texts)) {
    if (sample.length >= ENOUGH) break;
    sample = `${sample} ${text.slice(0, SAMPLE_LENGTH).replace(/https?:\S+/g, '')}`.trim();
  }
  return sample;
}

/**
 * The ISO 639-1 code of the first of `texts`, read together with the next ones if it is short.
 * Where nothing tells, it is English.
 */
export function detectLanguage(texts: string[]): string {
  const sample = sampleOf(texts);
  const words = wordsOf(sample);
  const telling = sample.length >= TOO_SHORT || /[^\P{L}a-zA-Z]/u.test(sample);
  const scores: Record<string, number> = { en: 0, ...(telling && eld.detect(sample).getScores()) };
  for (const [language, { common }] of CUES) {
    const share = words.filter(word => common.whole.test(word)).length / (words.length || 1);
    scores[language] = (scores[language] ?? 0) + COMMON_WORD_WEIGHT * share;
  }
  return Object.entries(scores).reduce((best, next) => (next[1] > best[1] ? next : best))[0];
}
