import { createContext } from 'react';

/** True while something that is no route, such as a call, hides the focused screen. */
export const CoveredContext = createContext(false);
