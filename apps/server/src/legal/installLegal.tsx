/** @jsxImportSource hono/jsx */
import { legalPaths, meEndpoints } from '@hereabouts/contracts';
import type { FC } from 'hono/jsx';
import type { Auth } from '../auth/installAuth';
import { pagesAt } from '../pages/pagesAt';
import type { Accounts } from '../people/accounts';
import type { User } from '../people/entities';
import type { Platform } from '../service/platform';
import { ChildSafety } from './ChildSafety';
import { serveDeleteAccountPage } from './deleteAccountPage';
import { TermsAcceptance } from './entities';
import { DELETE_ACCOUNT_PATH, type Operator } from './LegalPage';
import type { LegalSettings } from './legalSettings';
import { Privacy } from './Privacy';
import { Terms } from './Terms';

interface About {
  operatorContact: string;
  aiAvailable: boolean;
  publicUrl?: string;
}

function hasAccepted({ displayName, needsTerms }: User): boolean {
  return displayName !== null && !needsTerms;
}

/** The operator's documents, and the other things that the app stores ask of a service. */
export function installLegal(
  { http, clock }: Platform,
  accounts: Accounts,
  auth: Auth,
  settings: About & LegalSettings
): void {
  const { OPERATOR_NAME, operatorContact, aiAvailable, publicUrl } = settings;
  const name =
    OPERATOR_NAME ?? `the operator of ${publicUrl ? new URL(publicUrl).host : 'this server'}`;
  const operator = { name, contact: operatorContact };

  function serve(
    path: string,
    Ours: FC<{ operator: Operator; hasAi: boolean }>,
    theirs?: string
  ): void {
    pagesAt(http, path).get('/', context =>
      theirs
        ? context.redirect(theirs)
        : context.html(<Ours operator={operator} hasAi={aiAvailable} />)
    );
  }
  serve(legalPaths.terms, Terms, settings.TERMS_URL);
  serve(legalPaths.privacy, Privacy, settings.PRIVACY_URL);
  serve(legalPaths.childSafety, ChildSafety, settings.CHILD_SAFETY_URL);
  serveDeleteAccountPage(
    pagesAt(http, DELETE_ACCOUNT_PATH, { publicUrl }),
    auth,
    accounts,
    operator
  );

  http.route(meEndpoints.acceptTerms, ({ userId }) =>
    accounts.change(userId, () => ({ needsTerms: false }))
  );

  const { changed, exported, deleted } = accounts.hooks;
  changed.add(async ({ tx, before, after }) => {
    if (hasAccepted(before) || !hasAccepted(after)) return;
    await tx.manager.insert(TermsAcceptance, {
      userId: after.id,
      acceptedAt: new Date(clock.now()),
    });
  });
  exported.add(data =>
    data.addQuery('terms-accepted', 'SELECT acceptedAt FROM terms_acceptances WHERE userId = ?')
  );
  deleted.add(async ({ tx, userId }) => void (await tx.manager.delete(TermsAcceptance, userId)));
}
