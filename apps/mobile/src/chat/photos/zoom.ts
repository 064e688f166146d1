export const MAX_SCALE = 6;

/** From the centre of the stage. */
export interface Point {
  x: number;
  y: number;
}

export interface Size {
  width: number;
  height: number;
}

/** Where the picture's centre is, and how much larger it is than when all of it fits. */
export interface Zoom extends Point {
  scale: number;
}

export const WHOLE: Zoom = { x: 0, y: 0, scale: 1 };

const clamp = (value: number, min: number, max: number): number =>
  Math.min(max, Math.max(min, value));

/** Grows the picture by `factor`, while the spot that was at `from` moves to `to`. */
export function scaleAround(zoom: Zoom, factor: number, from: Point, to = from): Zoom {
  const scale = clamp(zoom.scale * factor, 1, MAX_SCALE);
  const growth = scale / zoom.scale;
  return { scale, x: to.x + (zoom.x - from.x) * growth, y: to.y + (zoom.y - from.y) * growth };
}

function gripOf([first = WHOLE, second = first]: Point[]): Point & { span: number } {
  const span = Math.hypot(first.x - second.x, first.y - second.y) || 1;
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2, span };
}

/** One finger drags and two pinch. A finger that comes or goes moves nothing. */
export function followFingers(zoom: Zoom, before: Point[], after: Point[]): Zoom {
  if (before.length !== after.length) return zoom;
  const [from, to] = [gripOf(before), gripOf(after)];
  return scaleAround(zoom, to.span / from.span, from, to);
}

/** Leaves no gap at an edge that the picture can reach, and centres it along one that it cannot. */
export function keptOnStage({ x, y, scale }: Zoom, picture: Size, stage: Size): Zoom {
  const fit = Math.min(stage.width / picture.width, stage.height / picture.height);
  const slack = (side: keyof Size): number =>
    Math.max(0, (picture[side] * fit * scale - stage[side]) / 2);
  return {
    scale,
    x: clamp(x, -slack('width'), slack('width')),
    y: clamp(y, -slack('height'), slack('height')),
  };
}
