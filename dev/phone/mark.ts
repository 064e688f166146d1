import type { Colors } from '../../packages/design/src/tokens/colors';

/** A path around the origin, filled unless it has a stroke width. */
export interface Shape {
  path: string;
  color: string;
  opacity?: number;
  strokeWidth?: number;
}

export function circle(radius: number): string {
  const half = `A${radius},${radius} 0 1 1`;
  return `M${-radius},0 ${half} ${radius},0 ${half} ${-radius},0 Z`;
}

/** A quarter circle on each side of the origin. */
function wave(radius: number): string {
  const d = (radius * Math.SQRT1_2).toFixed(2);
  const arc = `A${radius},${radius} 0 0 1`;
  return `M${d},-${d} ${arc} ${d},${d} M-${d},${d} ${arc} -${d},-${d}`;
}

/** The radiating dot, 22 units across. */
export function pulse(color: string): Shape[] {
  return [
    { path: circle(2.4), color },
    { path: `${wave(5.8)} ${wave(10)}`, color, strokeWidth: 2 },
  ];
}

/** The pulse on a disc, inside the circles of its reach: 65 units across. */
export function mark({ accent, onAccent }: Pick<Colors, 'accent' | 'onAccent'>): Shape[] {
  const ring = (radius: number, opacity: number): Shape[] => [
    { path: circle(radius), color: accent, opacity: opacity / 4 },
    { path: circle(radius), color: accent, opacity, strokeWidth: 0.8 },
  ];
  return [
    ...ring(32, 0.32),
    ...ring(24, 0.64),
    { path: circle(16), color: accent },
    ...pulse(onAccent),
  ];
}

/** For launchers that tint icons: the pulse inside one circle, with nothing drawn over another. */
export function outline(color: string): Shape[] {
  return [{ path: circle(16), color, strokeWidth: 2 }, ...pulse(color)];
}
