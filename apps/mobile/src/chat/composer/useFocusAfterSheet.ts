import { useRef } from 'react';
import type { ComposerHandle } from '../extension';

interface FocusAfterSheet {
  request: () => void;
  /** For the sheet's prop of this name. */
  onClosed: () => void;
}

/** The composer cannot take the focus while a sheet covers it, so this waits for the sheet to go. */
export function useFocusAfterSheet(composer: ComposerHandle): FocusAfterSheet {
  const requested = useRef(false);
  return {
    request() {
      requested.current = true;
    },
    onClosed() {
      if (requested.current) composer.focus();
      requested.current = false;
    },
  };
}
