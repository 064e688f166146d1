/** @jsxImportSource hono/jsx */
import { limits, SECOND_MS } from '@hereabouts/contracts';
import type { Context } from 'hono';
import { deleteCookie, getCookie, setCookie } from 'hono/cookie';
import { serveCodeForms } from '../../auth/codeForms';
import type { Codes } from '../../auth/codes';
import type { Site } from '../../http/router';
import type { ModeratorSessions } from '../moderators/sessions';
import { paths } from './paths';

const COOKIE = 'moderator';
const NOT_A_MODERATOR = 'This is not a moderator’s number. Ask the operator to appoint you.';

export function tokenOf(context: Context): string {
  return getCookie(context, COOKIE) ?? '';
}

export function serveSignIn(site: Site, sessions: ModeratorSessions, codes: Codes): void {
  serveCodeForms(site.basePath('/sign-in'), codes, {
    path: paths.signIn,
    title: 'Moderation',
    introduction: (
      <p class="muted">Moderators sign in with the number of their Hereabouts account.</p>
    ),
    confirm: { label: 'Sign in' },
    wording: {
      not_found: NOT_A_MODERATOR,
      account_dormant: 'This account has not been used for a long time. Open it in the app first.',
    },
    async redeem(proof, context) {
      setCookie(context, COOKIE, await sessions.begin(proof), {
        path: paths.queue,
        httpOnly: true,
        sameSite: 'Lax',
        // TLS ends at the proxy, so only the browser can tell that there is none.
        secure: !context.req.header('origin')?.startsWith('http://'),
        maxAge: limits.moderation.sessionMs / SECOND_MS,
      });
      return context.redirect(paths.queue, 303);
    },
  });

  site.post('/sign-out', async context => {
    await sessions.end(tokenOf(context));
    deleteCookie(context, COOKIE, { path: paths.queue });
    return context.redirect(paths.signIn, 303);
  });
}
