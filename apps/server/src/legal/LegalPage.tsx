/** @jsxImportSource hono/jsx */
import { contactUrl, DAY_MS } from '@hereabouts/contracts';
import type { FC, PropsWithChildren } from 'hono/jsx';
import { Page } from '../pages/Page';

export const DELETE_ACCOUNT_PATH = '/delete-account';

export interface Operator {
  name: string;
  contact: string;
}

export function days(ms: number): string {
  return `${ms / DAY_MS} days`;
}

export const Contact: FC<{ operator: Operator }> = ({ operator: { contact } }) => {
  const href = contactUrl(contact);
  return href ? <a href={href}>{contact}</a> : <b>{contact}</b>;
};

export const LegalPage: FC<PropsWithChildren<{ title: string; operator: Operator }>> = ({
  title,
  operator,
  children,
}) => (
  <Page title={title}>
    <article class="prose">
      <h1>{title}</h1>
      <p class="muted">
        This Hereabouts service is run by {operator.name} (“we”). You can reach us at{' '}
        <Contact operator={operator} />.
      </p>
      {children}
    </article>
  </Page>
);
