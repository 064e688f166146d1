import { de } from './de';
import { en } from './en';
import { es } from './es';
import { fr } from './fr';
import type { Phrasebook } from './phrasebook';

export const PHRASEBOOKS: Record<string, Phrasebook> = { en, es, de, fr };

/** A language that has no examples of its own is shown the English ones. */
export function examplesIn(language: string): Phrasebook & { language: string } {
  const own = PHRASEBOOKS[language];
  return own ? { ...own, language } : { ...en, language: 'en' };
}
