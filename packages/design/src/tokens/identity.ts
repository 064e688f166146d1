import type { Scheme } from './colors';

/** A person's colours: their avatar's gradient, and their name's colour in each scheme. */
interface Hue extends Record<Scheme, string> {
  gradient: readonly [string, string];
}

export const hues: readonly [Hue, ...Hue[]] = [
  { gradient: ['#92F0BE', '#55CFDA'], dark: '#86E5C8', light: '#0B6B5A' },
  { gradient: ['#F0B592', '#DCD255'], dark: '#F0C092', light: '#8F3F12' },
  { gradient: ['#F096C8', '#E26259'], dark: '#F29BC4', light: '#A3215F' },
  { gradient: ['#92D4F0', '#6C74E6'], dark: '#9CC8F5', light: '#175F8C' },
  { gradient: ['#CC96F0', '#E255B4'], dark: '#DBA6F2', light: '#822CA6' },
  { gradient: ['#D6F092', '#5CD079'], dark: '#BCE58C', light: '#3C6812' },
  { gradient: ['#F7D58C', '#EE8451'], dark: '#F5D085', light: '#7F5205' },
  { gradient: ['#B4B8F7', '#A070E8'], dark: '#B9B6F7', light: '#5240B8' },
];

export const drainedHue: Hue = {
  gradient: ['#D4D4D4', '#B0B0B0'],
  dark: '#C8C8C8',
  light: '#555555',
};

export function hueFor(seed: string): Hue {
  let hash = 0;
  for (let index = 0; index < seed.length; index++) {
    hash = (hash * 131 + seed.charCodeAt(index)) % 1_000_003;
  }
  return hues[hash % hues.length] ?? hues[0];
}
