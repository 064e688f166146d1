import type { Shape } from './mark';

/** Both formats draw a square, `span` units across, centred on the origin. */
export function toSvg(shapes: Shape[], span: number, pixels: number): string {
  const paths = shapes.map(({ path, color, opacity = 1, strokeWidth }) => {
    const paint = strokeWidth
      ? `fill="none" stroke="${color}" stroke-width="${strokeWidth}" stroke-linecap="round"`
      : `fill="${color}"`;
    return `<path d="${path}" opacity="${opacity}" ${paint}/>`;
  });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}"
    viewBox="${-span / 2} ${-span / 2} ${span} ${span}">${paths.join('')}</svg>`;
}

export function toVectorDrawable(shapes: Shape[], span: number, dp: number): string {
  const paths = shapes.map(({ path, color, opacity = 1, strokeWidth }) => {
    const paint = strokeWidth
      ? { strokeColor: color, strokeAlpha: opacity, strokeWidth, strokeLineCap: 'round' }
      : { fillColor: color, fillAlpha: opacity };
    const attributes = Object.entries({ pathData: path, ...paint }).map(
      ([name, value]) => `\n            android:${name}="${value}"`
    );
    return `        <path${attributes.join('')} />`;
  });
  return `<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${dp}dp"
    android:height="${dp}dp"
    android:viewportWidth="${span}"
    android:viewportHeight="${span}">
    <group android:translateX="${span / 2}" android:translateY="${span / 2}">
${paths.join('\n')}
    </group>
</vector>`;
}
