import type { pulseErrors } from '@hereabouts/contracts';
import type { ErrorWords } from '../errorWords';

export const pulses = {
  errors: {
    pulse_limit: 'You already have 3 active pulses.',
    out_of_range: "You're too far away to join this pulse.",
    location_sharing_off: 'Location sharing is switched off in Settings.',
  } satisfies ErrorWords<typeof pulseErrors>,
} as const;
