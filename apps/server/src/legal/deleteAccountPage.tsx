/** @jsxImportSource hono/jsx */
import { limits } from '@hereabouts/contracts';
import { serveCodeForms } from '../auth/codeForms';
import type { Auth } from '../auth/installAuth';
import type { Site } from '../http/router';
import { Page } from '../pages/Page';
import type { Accounts } from '../people/accounts';
import { Contact, days, DELETE_ACCOUNT_PATH, type Operator } from './LegalPage';

export function serveDeleteAccountPage(
  site: Site,
  auth: Auth,
  accounts: Accounts,
  operator: Operator
): void {
  serveCodeForms(site, auth.codes, {
    path: DELETE_ACCOUNT_PATH,
    title: 'Delete your account',
    introduction: (
      <>
        <p>
          This deletes your Hereabouts account with {operator.name}: your profile, number, contacts
          and the pulses that you started. It happens at once, and cannot be undone.
        </p>
        <p class="muted">
          Your messages in other conversations stay, under “Deleted user”. Reports stay for{' '}
          {days(limits.report.evidenceMs)}, and a suspension stays in force. If you no longer have
          the number, write to <Contact operator={operator} />.
        </p>
      </>
    ),
    confirm: { label: 'Delete my account for good', isDestructive: true },
    wording: {
      not_found: 'This number has no account, so there is nothing to delete.',
      code_expired: 'That code has expired or was already used. Ask for a new one.',
      account_dormant: `Nothing was deleted. This account has not been used for ${days(limits.account.dormantMs)}, and its number may have a new owner. If it is yours, sign in with the app, which asks one more question, or write to ${operator.contact}.`,
    },
    async redeem(proof, context) {
      await auth.withOwner(proof, (tx, user) => accounts.remove(tx, user.id));
      return context.html(
        <Page title="Your account is deleted">
          <section class="card">
            <h1>Your account is deleted</h1>
            <p class="muted">
              Every device is signed out, and erases its chats when it is next online.
            </p>
          </section>
        </Page>
      );
    },
  });
}
