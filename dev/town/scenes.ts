import sharp from 'sharp';

type Color = readonly [red: number, green: number, blue: number];
/** The colour at a point. Both coordinates run from 0 to 1, from the top left. */
type Scene = (x: number, y: number) => Color;

const [WIDTH, HEIGHT] = [800, 600];

const clamp = (share: number): number => Math.min(1, Math.max(0, share));

function mix([r, g, b]: Color, to: Color, share: number): Color {
  const part = clamp(share);
  return [r + (to[0] - r) * part, g + (to[1] - g) * part, b + (to[2] - b) * part];
}

/** 1 inside a shape and 0 outside, given how far inside a point is. */
const edge = (depth: number): number => clamp(depth * HEIGHT + 0.5);

const distance = (dx: number, dy: number): number => Math.hypot((dx * WIDTH) / HEIGHT, dy);

const ridge = (x: number, seed: number): number =>
  0.05 * Math.sin(4 * x + seed) +
  0.022 * Math.sin(11 * x + 3 * seed) +
  0.007 * Math.sin(31 * x * seed);

const sunset: Scene = (x, y) => {
  const sky = mix(mix([58, 44, 134], [206, 104, 120], y / 0.38), [255, 190, 104], (y - 0.36) / 0.3);
  const fromSun = distance(x - 0.66, y - 0.53);
  const lit = mix(
    mix(sky, [255, 220, 150], 0.7 - fromSun * 2.6),
    [255, 246, 214],
    edge(0.06 - fromSun)
  );
  const far = mix(lit, [142, 72, 118], edge(y - 0.64 - ridge(x, 1)));
  const near = mix(far, [78, 44, 100], edge(y - 0.75 - ridge(x, 3.6)));
  return mix(near, [30, 24, 62], edge(y - 0.88 - ridge(x, 2.2)));
};

const lake: Scene = (x, y) => {
  const depth = Math.max(0, y - 0.6);
  const [across, down] = [x + depth * 0.03 * Math.sin(y * 190), y - 2 * depth];
  const sky = mix([74, 148, 222], [222, 238, 246], down / 0.55);
  const peaks = mix(sky, [112, 140, 176], edge(down - 0.34 - 2 * ridge(across, 2.4)));
  const woods = mix(
    peaks,
    [36, 92, 74],
    edge(down - 0.51 - 0.6 * ridge(across, 5) - 0.008 * Math.sin(across * 260))
  );
  return mix(woods, [18, 82, 122], edge(y - 0.6) * (0.3 + depth));
};

const stage: Scene = (x, y) => {
  let color = mix([14, 10, 38], [150, 52, 170], 1 - distance(x - 0.5, y - 0.72) * 1.3);
  for (let lamp = -2; lamp <= 2; lamp++) {
    const [dx, dy] = [x - 0.5 - lamp * 0.17, y - 0.14];
    const offBeam = Math.abs(Math.atan2(dx, dy) + lamp * 0.13);
    color = mix(
      color,
      lamp % 2 ? [255, 150, 210] : [120, 220, 255],
      (0.7 - offBeam * 5) * (1 - dy)
    );
    color = mix(color, [255, 255, 255], 1.5 - distance(dx, dy) * 45);
  }
  const person = Math.floor(x * 14);
  const [dx, head] = [x - (person + 0.5) / 14, 0.8 + 0.025 * Math.sin(person * 7.3)];
  const crowd = Math.max(
    0.03 - distance(dx, y - head),
    0.06 - distance(dx, Math.min(0, y - head - 0.09))
  );
  return mix(color, [8, 6, 20], edge(crowd));
};

const SCENES = { sunset, lake, stage };
export type SceneName = keyof typeof SCENES;

/** A JPEG. It is drawn pixel by pixel, since the server bars SVG from any process that it runs in. */
export function drawScene(name: SceneName): Promise<Buffer> {
  const pixels = new Uint8Array(WIDTH * HEIGHT * 3);
  for (let index = 0; index < WIDTH * HEIGHT; index++) {
    pixels.set(
      SCENES[name]((index % WIDTH) / WIDTH, Math.floor(index / WIDTH) / HEIGHT),
      index * 3
    );
  }
  return sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } })
    .jpeg({ quality: 95 })
    .toBuffer();
}
