/** The full-screen colours by which two people find each other. White would pass for any screen. */
export const signGrounds = {
  yellow: '#FACC15',
  orange: '#FB8B24',
  red: '#F4433F',
  pink: '#FF9ED2',
  purple: '#B57BFA',
  blue: '#4DA8FF',
  green: '#3DDC73',
} as const;

export const signInk = '#08131B';
