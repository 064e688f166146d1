/** @jsxImportSource hono/jsx */
import { hash } from 'node:crypto';
import { errorCatalog } from '@hereabouts/contracts';
import type { Context, MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { csrf } from 'hono/csrf';
import { secureHeaders } from 'hono/secure-headers';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { z } from 'zod';
import type { Router, Site } from '../http/router';
import { parseInput, Refusal } from '../platform/refusal';
import { Page } from './Page';
import { stylesheet } from './stylesheet';

const MAX_FORM_BYTES = 16 * 1024;

interface PageOptions {
  /** What its pages give to `Document`. */
  styles?: string;
  /** Behind a proxy, an older browser's form is known as ours only by this origin. */
  publicUrl?: string;
}

/** Pages show what members wrote, so they may run no script and load nothing from elsewhere. */
function strictHeaders(styles: string[]): MiddlewareHandler {
  return secureHeaders({
    contentSecurityPolicy: {
      defaultSrc: ["'none'"],
      styleSrc: styles.map(css => `'sha256-${hash('sha256', css, 'base64')}'`),
      fontSrc: ["'self'"],
      imgSrc: ["'self'"],
      baseUri: ["'none'"],
      formAction: ["'self'"],
      frameAncestors: ["'none'"],
    },
    // With `no-referrer`, browsers would also blank the origin of our own forms.
    referrerPolicy: 'same-origin',
    // It would bind the operator's whole domain, so it is for their proxy to send.
    strictTransportSecurity: false,
  });
}

/** Turns the API's JSON refusal into a page. */
const showProblems: MiddlewareHandler = async (context, next) => {
  await next();
  const { error, res } = context;
  if (!error) return;
  context.res = await context.html(
    <Page title="That didn’t work">
      <section class="card">
        <h1>That didn’t work</h1>
        <p class="muted">
          {error instanceof Refusal ? error.message : errorCatalog.internal.message}
        </p>
      </section>
    </Page>,
    res.status as ContentfulStatusCode
  );
};

/** The place for the routes of `Page`s under `path`. It takes forms from its own pages only. */
export function pagesAt(http: Router, path: string, { styles, publicUrl }: PageOptions = {}): Site {
  const sameOrigin = csrf({ origin: publicUrl });
  return http.site(path).use(
    strictHeaders([stylesheet, styles ?? []].flat()),
    showProblems,
    (context, next) =>
      sameOrigin(context, next).catch(() => Promise.reject(new Refusal('forbidden'))),
    bodyLimit({
      maxSize: MAX_FORM_BYTES,
      onError: () => Promise.reject(new Refusal('too_large')),
    })
  );
}

export async function readForm<Schema extends z.ZodType>(
  { req }: Context,
  schema: Schema
): Promise<z.output<Schema>> {
  return parseInput(schema, Object.fromEntries(new URLSearchParams(await req.text())));
}
