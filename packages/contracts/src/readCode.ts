import { parseDigits } from 'libphonenumber-js';
import { limits } from './limits';

const { digits } = limits.code;

/** The code so far, from what was typed or pasted: digits in any script, or the whole SMS. */
export function readCode(input: string): string {
  const numbers = (input.match(/\p{Nd}+([ -]\p{Nd}+)*/gu) ?? []).map(run => parseDigits(run));
  return numbers.find(run => run.length === digits) ?? numbers.join('').slice(-digits);
}
