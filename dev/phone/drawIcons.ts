// `npm run icons`: draws the icons and launch screens of both phone projects from the design tokens.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { palettes } from '../../packages/design/src/tokens/colors';
import { circle, mark, outline, pulse, type Shape } from './mark';
import { APP_DIR } from './paths';
import { toSvg, toVectorDrawable } from './vectors';

const ANDROID = 'android/app/src/main/res';
const IOS = 'ios/Hereabouts/Images.xcassets';
const WHITE = '#FFFFFF';
const BLACK = '#000000';
/** How many of the mark's units the visible part of an app icon spans. */
const ICON_SPAN = 78;
const { dark, light } = palettes;

async function write(file: string, content: string | Buffer): Promise<void> {
  const target = path.join(APP_DIR, file);
  await mkdir(path.dirname(target), { recursive: true });
  await writeFile(target, content);
}

/** With a background the picture has no alpha channel, as the App Store requires of an icon. */
async function writePng(
  file: string,
  shapes: Shape[],
  pixels: number,
  background?: string
): Promise<void> {
  const picture = sharp(Buffer.from(toSvg(shapes, ICON_SPAN, pixels)));
  if (background) picture.flatten({ background });
  await write(file, await picture.png({ compressionLevel: 9 }).toBuffer());
}

function writeResource(name: string, xml: string): Promise<void> {
  return write(`${ANDROID}/${name}.xml`, `<!-- Written by "npm run icons". -->\n${xml}\n`);
}

function writeAsset(name: string, contents: object): Promise<void> {
  const json = JSON.stringify({ ...contents, info: { author: 'xcode', version: 1 } }, null, 2);
  return write(`${IOS}/${name}/Contents.json`, `${json}\n`);
}

async function drawAndroid(): Promise<void> {
  // A launcher shows the middle two thirds of an adaptive icon, as the launch screen does.
  const span = ICON_SPAN * 1.5;
  const drawables = {
    ic_launcher_foreground: toVectorDrawable(mark(dark), span, 108),
    ic_launcher_monochrome: toVectorDrawable(outline(WHITE), ICON_SPAN, 108),
    ic_notification: toVectorDrawable(pulse(WHITE), 24, 24),
  };
  for (const [name, xml] of Object.entries(drawables)) await writeResource(`drawable/${name}`, xml);

  for (const [suffix, colors] of Object.entries({ '': light, '-night': dark })) {
    await writeResource(`drawable${suffix}/launch_mark`, toVectorDrawable(mark(colors), span, 288));
    await writeResource(
      `values${suffix}/colors`,
      `<resources>
    <color name="accent">${colors.accent}</color>
    <color name="background">${colors.background}</color>
    <color name="icon_background">${dark.background}</color>
</resources>`
    );
  }

  // Android 7 has no adaptive icons.
  const round = [{ path: circle(ICON_SPAN / 2 - 2), color: dark.background }, ...mark(dark)];
  const sizes = { mdpi: 48, hdpi: 72, xhdpi: 96, xxhdpi: 144, xxxhdpi: 192 };
  for (const [density, pixels] of Object.entries(sizes)) {
    await writePng(`${ANDROID}/mipmap-${density}/ic_launcher.png`, round, pixels);
  }
}

function variant(look: string): object {
  const appearances = look === 'light' ? undefined : [{ appearance: 'luminosity', value: look }];
  return { appearances, idiom: 'universal' };
}

/** Xcode derives every smaller size from these. */
async function drawIosIcon(): Promise<void> {
  const icons = [
    { look: 'light', shapes: mark(dark), background: dark.background },
    { look: 'dark', shapes: mark(dark) },
    { look: 'tinted', shapes: mark({ accent: WHITE, onAccent: BLACK }), background: BLACK },
  ];
  const images = [];
  for (const { look, shapes, background } of icons) {
    const filename = `${look}.png`;
    await writePng(`${IOS}/AppIcon.appiconset/${filename}`, shapes, 1024, background);
    images.push({ ...variant(look), filename, platform: 'ios', size: '1024x1024' });
  }
  await writeAsset('AppIcon.appiconset', { images });
}

async function drawIosLaunchScreen(): Promise<void> {
  const images = [];
  const colors = [];
  for (const [look, palette] of Object.entries({ light, dark })) {
    for (const scale of [2, 3]) {
      const filename = `${look}@${scale}x.png`;
      await writePng(`${IOS}/LaunchMark.imageset/${filename}`, mark(palette), 192 * scale);
      images.push({ ...variant(look), filename, scale: `${scale}x` });
    }
    const [red, green, blue] = [1, 3, 5].map(at => `0x${palette.background.slice(at, at + 2)}`);
    const components = { alpha: '1.000', red, green, blue };
    colors.push({ ...variant(look), color: { 'color-space': 'srgb', components } });
  }
  await writeAsset('LaunchMark.imageset', { images });
  await writeAsset('LaunchBackground.colorset', { colors });
}

await drawAndroid();
await drawIosIcon();
await drawIosLaunchScreen();
