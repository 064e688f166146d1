import type { aiErrors } from '@hereabouts/contracts';
import type { ErrorWords } from '../errorWords';

export const ai = {
  errors: {
    ai_off: 'This AI feature is switched off in Settings.',
    ai_limit: 'AI limit reached, try later',
    ai_not_configured: "AI features aren't available here.",
    ai_failed: "That didn't work. Try again.",
  } satisfies ErrorWords<typeof aiErrors>,
} as const;
