import { createHash } from 'node:crypto';
import { secureHeaders } from 'hono/secure-headers';
import type { Router, Site } from '../http/router';
import { stylesheet } from './stylesheet';

const styleHash = createHash('sha256').update(stylesheet).digest('base64');

/** Pages show what members wrote, so they may run no script and load nothing. */
const strictHeaders = secureHeaders({
  contentSecurityPolicy: {
    defaultSrc: ["'none'"],
    styleSrc: [`'sha256-${styleHash}'`],
    baseUri: ["'none'"],
    formAction: ["'self'"],
    frameAncestors: ["'none'"],
  },
  // It would bind the operator's whole domain, so it is for their proxy to send.
  strictTransportSecurity: false,
});

/** The place for the routes of `Page`s under `path`. */
export function pagesAt(http: Router, path: string): Site {
  return http.site(path).use(strictHeaders);
}
