import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import {
  isPossiblePhoneNumber,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';
import { z } from 'zod';

/** Numbers that are written in two ways: a start and an end, with one of `infixes` between them. */
const TWO_SPELLINGS = [
  // Argentina's mobiles take a 9 when called from abroad, and are written without it at home.
  { pattern: /^(\+54)9?([1-3]\d{9})$/, infixes: ['9', ''] },
  // Brazil's gained a 9. Those starting with 7 are left out, since some kept their eight digits.
  { pattern: /^(\+55[1-9]{2})9?([689]\d{7})$/, infixes: ['9', ''] },
  // Mexico's lost a 1, which address books and habits keep.
  { pattern: /^(\+52)1?(\d{10})$/, infixes: ['', '1'] },
] as const;

/** A number as people type or paste it, in E.164; undefined if it cannot be one. */
export function normalizePhone(input: string, country?: CountryCode): string | undefined {
  const text = input.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const parsed = parsePhoneNumberFromString(text, country);
  if (!parsed) return undefined;
  if (parsed.isPossible()) return parsed.number;
  // A spelling that is no longer dialled stands for the one that is.
  return phoneSpellings(parsed.number).find(
    spelling => spelling !== parsed.number && isPossiblePhoneNumber(spelling)
  );
}

/** The E.164 numbers that reach the same phone as this one does. Each gives the same list. */
export function phoneSpellings(phone: string): [main: string, ...others: string[]] {
  for (const { pattern, infixes } of TWO_SPELLINGS) {
    const ends = pattern.exec(phone)?.slice(1);
    if (ends) return [ends.join(infixes[0]), ends.join(infixes[1])];
  }
  return [phone];
}

/** What contact matching sends in place of an E.164 number. */
export function hashPhone(phone: string): string {
  return bytesToHex(sha256(utf8ToBytes(phone)));
}

export const phoneSchema = z
  .string()
  .max(64)
  .overwrite(input => normalizePhone(input) ?? '')
  .min(1, 'Must be a phone number with its country code');
