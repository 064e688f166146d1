import { cleanLine, textLength } from '@hereabouts/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

interface RequiredLine {
  /** The text as it would be stored. */
  cleaned: string;
  /** Props for a `TextField`. */
  field: {
    value: string;
    onChangeText: (text: string) => void;
    counter: { count: number; max: number };
    error?: string;
  };
  /** Whether the line can be saved. If not, the field says why from now on. */
  validate: () => boolean;
}

/** The state of a name or title that is being typed, measured as the server measures it. */
export function useRequiredLine(initial: string, max: number, whenMissing: string): RequiredLine {
  const { t } = useTranslation();
  const [value, onChangeText] = useState(initial);
  const [submitted, setSubmitted] = useState(false);
  const cleaned = cleanLine(value);
  const count = textLength(cleaned);
  const missing = submitted && count === 0 ? whenMissing : undefined;

  return {
    cleaned,
    field: {
      value,
      onChangeText,
      counter: { count, max },
      error: count > max ? t('tooLong', { max }) : missing,
    },
    validate() {
      setSubmitted(true);
      return count > 0 && count <= max;
    },
  };
}
