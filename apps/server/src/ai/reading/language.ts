import { eld } from 'eld/extrasmall';
import { SAFE_REPLIES } from '../safeReplies';

/** Below this many plain letters statistics mislead: they take "Taco truck queue" for French. */
const TOO_SHORT = 20;
const ENOUGH = 40;
const SAMPLE_LENGTH = 300;
/** Settles near ties, such as Spanish against Catalan, for the languages that are fully served. */
const HEAD_START = 0.08;

function sampleOf(texts: string[]): string {
  let sample = '';
  for (const text of new Set(texts)) {
    if (sample.length >= ENOUGH) break;
    sample = `${sample} ${text.slice(0, SAMPLE_LENGTH).replace(/https?:\S+/g, '')}`.trim();
  }
  return sample;
}

/** The likeliest ISO 639-1 code for the first of `texts`, read with the next ones if it is short. */
export function guessLanguage(texts: string[]): string {
  const scores = Object.entries(eld.detect(sampleOf(texts)).getScores()).map(([code, score]) => ({
    code,
    score: score + (code in SAFE_REPLIES ? HEAD_START : 0),
  }));
  return scores.sort((a, b) => b.score - a.score)[0]?.code ?? 'en';
}

/** As `guessLanguage`, but null where there is too little to tell. */
export function detectLanguage(texts: string[]): string | null {
  const sample = sampleOf(texts);
  const telling = sample.length >= TOO_SHORT || /[^\P{L}\p{sc=Latin}]/u.test(sample);
  return telling ? guessLanguage(texts) : null;
}
