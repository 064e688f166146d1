import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { palettes } from '@hereabouts/design/tokens/colors';
import { mdiAccessPoint } from '@mdi/js';
import type { Router } from '../http/router';

export const FONT_PATH = '/assets/inter.woff2';
export const ICON_PATH = '/assets/icon.svg';

/** The font and the icon of every page. They come from here, so that no other site sees a visit. */
export function servePageAssets(http: Router): void {
  function serve(path: string, type: string, body: string | Uint8Array<ArrayBuffer>): void {
    const headers = { 'content-type': type, 'cache-control': 'public, max-age=604800' };
    http.site(path).get('/', context => context.body(body, 200, headers));
  }
  const font = createRequire(import.meta.url).resolve(
    '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2'
  );
  serve(FONT_PATH, 'font/woff2', new Uint8Array(readFileSync(font)));

  const { background, accent } = palettes.dark;
  serve(
    ICON_PATH,
    'image/svg+xml',
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24">
      <rect width="24" height="24" rx="6" fill="${background}"/>
      <path d="${mdiAccessPoint}" fill="${accent}"/>
    </svg>`
  );
}
