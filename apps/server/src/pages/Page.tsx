/** @jsxImportSource hono/jsx */
import { legalPaths } from '@hereabouts/contracts';
import { mdiAccessPoint } from '@mdi/js';
import { raw } from 'hono/html';
import type { FC, PropsWithChildren } from 'hono/jsx';
import { ICON_PATH } from './assets';
import { Icon } from './Icon';
import { stylesheet } from './stylesheet';

/** `styles` come on top of the common ones, and must also be given to `pagesAt`. */
export const Document: FC<PropsWithChildren<{ title: string; styles?: string }>> = ({
  title,
  styles,
  children,
}) => (
  <>
    {raw('<!doctype html>')}
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · Hereabouts`}</title>
        <link rel="icon" href={ICON_PATH} />
        <style>{raw(stylesheet)}</style>
        {styles && <style>{raw(styles)}</style>}
      </head>
      <body>{children}</body>
    </html>
  </>
);

/** The frame around what the server shows to anyone with a browser. */
export const Page: FC<PropsWithChildren<{ title: string }>> = ({ title, children }) => (
  <Document title={title}>
    <header class="column brand">
      <Icon path={mdiAccessPoint} />
      Hereabouts
    </header>
    <main class="column">{children}</main>
    <footer class="column links">
      <a href={legalPaths.terms}>Terms of use</a>
      <a href={legalPaths.privacy}>Privacy policy</a>
      <a href={legalPaths.childSafety}>Child safety</a>
    </footer>
  </Document>
);
