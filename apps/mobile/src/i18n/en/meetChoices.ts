import type { MeetIntent, MeetInterest, MeetLanguage, Sign } from '@hereabouts/contracts';

/** What a meet card can say, and a sign can show. */
export const meetChoices = {
  intents: {
    food: { choice: 'Food', phrase: 'Up for food' },
    coffee: { choice: 'Coffee', phrase: 'Up for coffee' },
    walk: { choice: 'A walk', phrase: 'Up for a walk' },
    music: { choice: 'Music', phrase: 'Up for music' },
    anything: { choice: 'Company', phrase: 'Up for company' },
  } satisfies Record<MeetIntent, object>,
  // prettier-ignore
  interests: {
    liveMusic: 'Live music', film: 'Film', photography: 'Photography', running: 'Running',
    art: 'Art', books: 'Books', cooking: 'Cooking', dancing: 'Dancing', games: 'Games',
    hiking: 'Hiking', cycling: 'Cycling', football: 'Football', history: 'History', tech: 'Tech',
    travel: 'Travel', yoga: 'Yoga',
  } satisfies Record<MeetInterest, string>,
  // prettier-ignore
  languages: {
    en: 'English', es: 'Spanish', fr: 'French', de: 'German', it: 'Italian', pt: 'Portuguese',
    ar: 'Arabic', zh: 'Chinese', hi: 'Hindi', bn: 'Bengali', cs: 'Czech', da: 'Danish',
    nl: 'Dutch', tl: 'Filipino', fi: 'Finnish', el: 'Greek', he: 'Hebrew', hu: 'Hungarian',
    id: 'Indonesian', ja: 'Japanese', ko: 'Korean', ms: 'Malay', no: 'Norwegian', fa: 'Persian',
    pl: 'Polish', pa: 'Punjabi', ro: 'Romanian', ru: 'Russian', sw: 'Swahili', sv: 'Swedish',
    ta: 'Tamil', th: 'Thai', tr: 'Turkish', uk: 'Ukrainian', ur: 'Urdu', vi: 'Vietnamese',
  } satisfies Record<MeetLanguage, string>,
  ageBands: {
    '18-24': '18–24',
    '25-34': '25–34',
    '35-44': '35–44',
    '45-54': '45–54',
    '55+': '55+',
  },
  // prettier-ignore
  signColors: {
    yellow: 'Yellow', orange: 'Orange', red: 'Red', pink: 'Pink', purple: 'Purple', blue: 'Blue',
    green: 'Green',
  } satisfies Record<Sign['color'], string>,
  // prettier-ignore
  signSymbols: {
    boat: 'boat', star: 'star', moon: 'moon', key: 'key', umbrella: 'umbrella', bell: 'bell',
    anchor: 'anchor', tree: 'tree', fish: 'fish', crown: 'crown', bicycle: 'bicycle',
    rocket: 'rocket', leaf: 'leaf', cactus: 'cactus', plane: 'plane', cloud: 'cloud',
  } satisfies Record<Sign['symbol'], string>,
} as const;
