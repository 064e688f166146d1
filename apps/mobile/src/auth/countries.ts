import { countries, getEmojiFlag } from 'countries-list';
import {
  AsYouType,
  getCountries,
  getCountryCallingCode,
  parsePhoneNumberFromString,
  type CountryCode,
} from 'libphonenumber-js';
import { foldText } from '../core/foldText';

export interface Country {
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

/** Finds by English or native name, ISO code or calling code. The closest matches come first. */
export function searchCountries(query: string): Country[] {
  const wanted = foldText(query).replace(/^(\+|00)/, '');
  const rank = ({ code, name, prefix }: Country): number => {
    const names = [name, countries[code].native].map(foldText);
    if (wanted === code.toLowerCase() || `+${wanted}` === prefix) return 3;
    if (prefix.startsWith(`+${wanted}`) || names.some(text => text.startsWith(wanted))) return 2;
    return names.some(text => text.includes(wanted)) ? 1 : 0;
  };
  return getCountries()
    .map(countryOf)
    .map(country => ({ country, rank: rank(country), sortName: foldText(country.name) }))
    .filter(match => match.rank > 0)
    .sort((a, b) => b.rank - a.rank || (a.sortName < b.sortName ? -1 : 1))
    .map(match => match.country);
}

/** For text that carries its own calling code: the country once it is clear, and what follows. */
export function readInternational(
  text: string
): { country?: CountryCode; national: string } | undefined {
  const typed = new AsYouType();
  typed.input(foldText(text).replace(/[^+\p{Nd}]/gu, ''));
  if (!typed.isInternational()) return undefined;
  const number = typed.getNumber();
  return {
    country: typed.getCountry() ?? number?.getPossibleCountries()[0],
    national: number?.nationalNumber ?? '',
  };
}

/** An E.164 number, spaced for reading and kept on one line. */
export function formatPhone(phone: string): string {
  const spaced = parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
  return spaced.replaceAll(' ', '\u00A0');
}
