import { foldText, phoneSpellings } from '@hereabouts/contracts';
import { countries, getEmojiFlag } from 'countries-list';
import {
  AsYouType,
  getCountries,
  getCountryCallingCode,
  getExampleNumber,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';
import metadata from 'libphonenumber-js/min/metadata';
import { isValidPhoneNumber as isValidMobile } from 'libphonenumber-js/mobile';
import examples from 'libphonenumber-js/mobile/examples';

interface Country {
  code: CountryCode;
  name: string;
  flag: string;
  /** Such as `+44`. */
  prefix: string;
}

export function countryOf(code: CountryCode): Country {
  return {
    code,
    name: countries[code].name,
    flag: getEmojiFlag(code),
    prefix: `+${getCountryCallingCode(code)}`,
  };
}

/** Of the countries that share a calling code, the one that people mean by it. */
function mainCountry(callingCode = ''): CountryCode | undefined {
  return metadata.country_calling_codes[callingCode]?.[0];
}

function closeness(code: CountryCode, wanted: string): number {
  const { name, native, alias = [] } = countries[code];
  const names = [name, native, code, ...alias].map(foldText);
  if (names.includes(wanted) || mainCountry(wanted) === code) return 3;
  if ([...names, getCountryCallingCode(code)].some(text => text.startsWith(wanted))) return 2;
  return names.some(text => text.includes(wanted)) ? 1 : 0;
}

/** Finds by any of a country's names, its ISO code or its calling code, closest first. */
export function searchCountries(query: string): Country[] {
  const wanted = foldText(query).replace(/^(\+|00)/, '');
  return getCountries()
    .map(code => ({ code, rank: closeness(code, wanted), name: foldText(countries[code].name) }))
    .filter(({ rank }) => rank > 0)
    .sort((a, b) => b.rank - a.rank || (a.name < b.name ? -1 : 1))
    .map(({ code }) => countryOf(code));
}

/** For text that carries its own calling code: the country once it is clear, and what follows. */
export function readInternational(
  text: string
): { country?: CountryCode; national: string } | undefined {
  const typed = new AsYouType();
  typed.input(foldText(text).replace(/[^+\p{Nd}]/gu, ''));
  if (!typed.isInternational()) return undefined;
  return {
    country: typed.getCountry() ?? mainCountry(typed.getCallingCode()),
    national: typed.getNumber()?.nationalNumber ?? '',
  };
}

/** A mobile number as people there write it. */
export function exampleNumber(country: CountryCode): string | undefined {
  return getExampleNumber(country, examples)?.formatNational();
}

/**
 * Whether an E.164 number seems to lack a digit, or to have one too many, for a mobile. A number
 * of the usual length passes even if its range is unknown, since new ranges open all the time.
 */
export function unusualLength(phone: string): 'short' | 'long' | undefined {
  // Argentines leave their mobiles' 9 out by habit, not by mistake.
  const number = phone.startsWith('+54') ? phoneSpellings(phone)[0] : phone;
  const { country } = readInternational(number) ?? {};
  const usual = country && getExampleNumber(country, examples)?.number.length;
  if (!usual || number.length === usual || isValidMobile(number)) return undefined;
  return number.length < usual ? 'short' : 'long';
}

/** An E.164 number, spaced for reading and kept on one line. */
export function formatPhone(phone: string): string {
  const spaced = parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
  return spaced.replaceAll(' ', '\u00A0');
}
