/** @jsxImportSource hono/jsx */
import { raw } from 'hono/html';
import type { FC, PropsWithChildren } from 'hono/jsx';
import { stylesheet } from './stylesheet';

/** The frame around everything that the server shows in a browser. */
export const Page: FC<PropsWithChildren<{ title: string }>> = ({ title, children }) => (
  <>
    {raw('<!doctype html>')}
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>{`${title} · Hereabouts`}</title>
        <style>{raw(stylesheet)}</style>
      </head>
      <body>
        <header>Hereabouts</header>
        <main>{children}</main>
      </body>
    </html>
  </>
);
