/** @jsxImportSource hono/jsx */
import type { FC } from 'hono/jsx';

/** `path` is one of `@mdi/js`, the set that the app draws. */
export const Icon: FC<{ path: string }> = ({ path }) => (
  <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d={path} />
  </svg>
);
