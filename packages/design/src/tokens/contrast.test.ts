import { describe, expect, it } from 'vitest';
import { drainedPalettes, palettes } from './colors';
import { drainedHue, hues } from './identity';
import { signGrounds, signInk } from './signs';

const TONES = ['accent', 'warning', 'danger', 'success', 'muted'] as const;

function luminance(color: string) {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const value = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return sum + weight * (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);
  }, 0);
}

/** The ratio that WCAG 2 defines. */
function contrast(ink: string, ground: string) {
  const ratio = (luminance(ink) + 0.05) / (luminance(ground) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

function expectContrast(inks: string[], grounds: string[], least: number) {
  for (const ink of inks) {
    for (const ground of grounds) {
      expect.soft(contrast(ink, ground), `${ink} on ${ground}`).toBeGreaterThanOrEqual(least);
    }
  }
}

it('measures well-known pairs rightly', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#767676', '#FFFFFF')).toBeCloseTo(4.54);
});

it('keeps a sign readable in each of its colours', () => {
  expectContrast([signInk], Object.values(signGrounds), 4.5);
});

describe.each([
  ['dark', 'live', palettes.dark, hues],
  ['light', 'live', palettes.light, hues],
  ['dark', 'drained', drainedPalettes.dark, [drainedHue]],
  ['light', 'drained', drainedPalettes.light, [drainedHue]],
] as const)('the %s palette, %s', (scheme, _state, colors, people) => {
  const grounds = [colors.background, colors.surface, colors.raised];
  const tones = TONES.map(tone => colors[tone]);

  it('keeps every text colour above 5:1 on every ground', () => {
    expectContrast([colors.text, ...tones], grounds, 5);
  });

  it('keeps text readable on filled controls', () => {
    expectContrast([colors.onAccent], [colors.text, ...tones], 4.5);
  });

  it('keeps banners and tags readable on their tints', () => {
    for (const tone of TONES) {
      expectContrast([colors[tone], colors.muted, colors.text], [colors.tint[tone]], 4.5);
    }
  });

  it("keeps senders' names and initials readable", () => {
    const names = people.map(hue => hue[scheme]);
    const gradients = people.flatMap(hue => hue.gradient);
    expectContrast(names, grounds, 5);
    expectContrast([colors.onAvatar], gradients, 4.5);
  });
});
