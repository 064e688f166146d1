export type Scheme = 'light' | 'dark';
export type Tone = 'accent' | 'warning' | 'danger' | 'success' | 'muted';
export type TextTone = Tone | 'text' | 'onAccent';

export interface Colors extends Record<TextTone, string> {
  background: string;
  surface: string;
  raised: string;
  line: string;
  /** The empty part of a ring. Translucent, so that it shows on tints too. */
  track: string;
  scrim: string;
  shadow: string;
  onAvatar: string;
  /** The ground for text of the same tone. Opaque, so that its contrast holds wherever it sits. */
  tint: Record<Tone, string>;
}

const dark: Colors = {
  background: '#0F1419',
  surface: '#161D24',
  raised: '#1F2932',
  line: '#2A3640',
  text: '#F4F8FB',
  muted: '#9AA8B4',
  accent: '#7DD3FC',
  onAccent: '#08131B',
  warning: '#F5C451',
  danger: '#FB8A80',
  success: '#4ADE9F',
  track: '#8FB0CC2E',
  scrim: '#000000A6',
  shadow: '#00000080',
  onAvatar: '#08131B',
  tint: {
    accent: '#1E303B',
    warning: '#2F2D21',
    danger: '#322528',
    success: '#17302C',
    muted: '#22292F',
  },
};

const light: Colors = {
  background: '#F5F8FA',
  surface: '#FFFFFF',
  raised: '#E8EEF2',
  line: '#D5DEE5',
  text: '#121C24',
  muted: '#53636F',
  accent: '#0369A1',
  onAccent: '#FFFFFF',
  warning: '#8A5A00',
  danger: '#B9291F',
  success: '#04714F',
  track: '#2F5A7A2E',
  scrim: '#121C2473',
  shadow: '#121C2433',
  onAvatar: '#08131B',
  tint: {
    accent: '#D7E8F2',
    warning: '#F7EBCD',
    danger: '#F8E2E0',
    success: '#D6EDE4',
    muted: '#E2E8EC',
  },
};

export const palettes: Record<Scheme, Colors> = { dark, light };

function drain(colors: Colors, ground: string, ink: string, accent: string): Colors {
  return {
    ...colors,
    raised: ground,
    accent,
    muted: ink,
    warning: ink,
    danger: ink,
    success: ink,
    tint: { accent: ground, warning: ground, danger: ground, success: ground, muted: ground },
  };
}

/** What is left of each palette once a conversation has faded. */
export const drainedPalettes: Record<Scheme, Colors> = {
  dark: drain(dark, '#282828', '#A6A6A6', '#C4C4C4'),
  light: drain(light, '#EBEBEB', '#5F5F5F', '#5A5A5A'),
};
