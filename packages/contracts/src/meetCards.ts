import { find } from 'linkifyjs';
import { z } from 'zod';
import { oneOfNumbers, timeSchema } from './common';
import { limits } from './limits';
import { personSchema } from './person';
import { lineSchema } from './text';

// Open cards are ranked by their places in these three lists, so add to the end only.

export const meetIntents = ['food', 'coffee', 'walk', 'music', 'anything'] as const;
export type MeetIntent = (typeof meetIntents)[number];

// prettier-ignore
export const meetInterests = [
  'liveMusic', 'film', 'photography', 'running', 'art', 'books', 'cooking', 'dancing', 'games',
  'hiking', 'cycling', 'football', 'history', 'tech', 'travel', 'yoga',
] as const;
export type MeetInterest = (typeof meetInterests)[number];

/** ISO 639-1. */
// prettier-ignore
export const meetLanguages = [
  'en', 'es', 'fr', 'de', 'it', 'pt', 'ar', 'zh', 'hi', 'bn', 'cs', 'da', 'nl', 'tl', 'fi', 'el',
  'he', 'hu', 'id', 'ja', 'ko', 'ms', 'no', 'fa', 'pl', 'pa', 'ro', 'ru', 'sw', 'sv', 'ta', 'th',
  'tr', 'uk', 'ur', 'vi',
] as const;
export type MeetLanguage = (typeof meetLanguages)[number];

export const ageBands = ['18-24', '25-34', '35-44', '45-54', '55+'] as const;

const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
/** Seven digits in any script, however they are spaced. Times such as 18:00-19:30 are not. */
const PHONE_NUMBER = /(?:\p{Nd}[^\p{L}\p{Nd}:]{0,3}){7}/u;
/** "town.Love": the next sentence begins without a space, with a word that also ends addresses. */
const RUN_ON_SENTENCE = /^(?![Ww]{3}\.)[\p{L}\p{N}.-]+\.(?!(?:Com|Net|Org|Io)$)\p{Lu}\p{Ll}+$/u;

function plainText(text: string): string {
  return text.normalize('NFKC').replace(INVISIBLE, '');
}

/** The first link or email address in a text. */
export function linkIn(text: string): string | undefined {
  return find(plainText(text)).find(({ value }) => !RUN_ON_SENTENCE.test(value))?.value;
}

/** Whether text holds a link, an email address or a phone number: ways around the wave. */
export function holdsContactDetails(text: string): boolean {
  return PHONE_NUMBER.test(plainText(text)) || linkIn(text) !== undefined;
}

function someOf<const Values extends readonly string[]>(
  values: Values,
  max: number
): z.ZodArray<z.ZodEnum<z.core.util.ToEnum<Values[number]>>> {
  return z
    .array(z.enum(values))
    .overwrite(chosen => [...new Set(chosen)])
    .max(max);
}

export const cardDetailsSchema = z.object({
  intent: z.enum(meetIntents),
  interests: someOf(meetInterests, limits.meet.interests).default([]),
  languages: someOf(meetLanguages, limits.meet.languages).default([]),
  line: lineSchema(0, limits.meet.lineLength)
    .refine(line => !holdsContactDetails(line), 'Must hold no link or phone number')
    .default(''),
  ageBand: z.enum(ageBands).optional(),
});
export type CardDetails = z.infer<typeof cardDetailsSchema>;

/** All that others learn. `id` is random, and new with each opening; it is blocked as a persona. */
export const cardSchema = personSchema
  .extend({
    ...cardDetailsSchema.shape,
    /** The account is no more than a month old. */
    newHere: z.boolean(),
    /** Rises with each change, so that a report can name what its reporter saw. */
    version: z.int(),
  })
  .meta({ id: 'MeetCard' });
export type MeetCard = z.infer<typeof cardSchema>;

export const cardChoicesSchema = cardDetailsSchema.extend({
  minutes: oneOfNumbers(limits.meet.openMinutes),
  /** False shows the card only to those I wave at, as is always so for contacts-only members. */
  listed: z.boolean(),
});
export type CardChoices = z.infer<typeof cardChoicesSchema>;

export const myCardSchema = cardSchema
  .extend({ ...cardChoicesSchema.shape, expiresAt: timeSchema })
  .meta({ id: 'MyMeetCard' });
export type MyCard = z.infer<typeof myCardSchema>;
