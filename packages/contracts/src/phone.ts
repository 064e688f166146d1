import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js';
import { z } from 'zod';

/** A number as people type or paste it, in E.164; undefined if it cannot be one. */
export function normalizePhone(input: string, country?: CountryCode): string | undefined {
  const text = input.normalize('NFKC').replace(/\p{Cf}/gu, '');
  const parsed = parsePhoneNumberFromString(text, country);
  return parsed?.isPossible() ? parsed.number : undefined;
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
