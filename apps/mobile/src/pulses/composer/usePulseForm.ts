import { pulseChoicesSchema, type PulseChoices } from '@hereabouts/contracts';
import type { TextFieldRef } from '@hereabouts/design';
import { useRef, useState, type RefObject } from 'react';

const BLANK: PulseChoices = { title: '', radiusM: 500, lifetimeH: 3 };

type TextName = 'title' | 'description';

export interface PulseForm {
  values: PulseChoices;
  change: (changes: Partial<PulseChoices>) => void;
  /** Whether words were typed that going back would lose. */
  unsaved: boolean;
  inputs: Record<TextName, RefObject<TextFieldRef | null>>;
  /** False until the first try to submit. */
  isWrong: (field: TextName) => boolean;
  /** The values to send; or null, with the first wrong field focused. */
  validate: () => PulseChoices | null;
}

export function usePulseForm(preset?: Partial<PulseChoices>): PulseForm {
  const initial = { ...BLANK, ...preset };
  const [values, setValues] = useState<PulseChoices>(initial);
  const [submitted, setSubmitted] = useState(false);
  const inputs = { title: useRef<TextFieldRef>(null), description: useRef<TextFieldRef>(null) };
  const wrong = pulseChoicesSchema.safeParse(values).error?.issues.map(({ path }) => path[0]) ?? [];
  const wasTyped = (field: TextName): boolean =>
    !!values[field] && values[field] !== initial[field];

  return {
    values,
    inputs,
    unsaved: wasTyped('title') || wasTyped('description'),
    change: changes => setValues(held => ({ ...held, ...changes })),
    isWrong: field => submitted && wrong.includes(field),
    validate() {
      setSubmitted(true);
      if (wrong.length === 0) return values;
      inputs[wrong.includes('title') ? 'title' : 'description'].current?.focus();
      return null;
    },
  };
}
