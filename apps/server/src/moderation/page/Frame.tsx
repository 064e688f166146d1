/** @jsxImportSource hono/jsx */
import { urgentReasons, type ReportReason } from '@hereabouts/contracts';
import { mdiAccessPoint } from '@mdi/js';
import type { FC, PropsWithChildren } from 'hono/jsx';
import { Icon } from '../../pages/Icon';
import { Document } from '../../pages/Page';
import { paths } from './paths';
import { styles } from './styles';
import { REASONS } from './wording';

/** Rows in one page of a list. */
export const PAGE_SIZE = 30;

const NOTICES = {
  settled: 'Case settled. Its reporters will hear that it was handled.',
  gone: 'That case is already settled. The log says how.',
  changed: 'Nothing was done, because this case changed while you were reading. Look again.',
  lifted: 'The suspension is lifted.',
};

/** What every signed-in page knows. */
export interface Visit {
  moderatorName: string;
  openCount: number;
  now: number;
  /** From 1. */
  page: number;
  notice?: keyof typeof NOTICES;
}

type Tab = 'queue' | 'suspended' | 'log';

export const Frame: FC<PropsWithChildren<{ visit: Visit; tab: Tab }>> = ({
  visit,
  tab,
  children,
}) => {
  const tabs = new Map<Tab, string>([
    ['queue', `Open ${visit.openCount.toLocaleString('en')}`],
    ['suspended', 'Suspended'],
    ['log', 'Log'],
  ]);
  return (
    <Document title={`${tabs.get(tab)} · Moderation`} styles={styles}>
      <header class="bar">
        <h1 class="brand">
          <Icon path={mdiAccessPoint} />
          Hereabouts moderation
        </h1>
        <nav aria-label="Sections">
          {Array.from(tabs, ([name, label]) => (
            <a href={paths[name]} aria-current={name === tab ? 'page' : undefined}>
              {label}
            </a>
          ))}
        </nav>
        <form method="post" action={paths.signOut}>
          <span class="whoami">
            <bdi>{visit.moderatorName}</bdi> ·{' '}
          </span>
          <button class="link">Sign out</button>
        </form>
      </header>
      <main class="desk">
        {visit.notice && (
          <p class={`notice ${visit.notice}`} role="status">
            {NOTICES[visit.notice]}
          </p>
        )}
        {children}
      </main>
    </Document>
  );
};

export const ReasonTag: FC<{ reason: ReportReason }> = ({ reason }) => {
  const ordinary = reason === 'other' ? 'accent' : 'warning';
  return (
    <span class={`badge ${urgentReasons.includes(reason) ? 'danger' : ordinary}`}>
      {REASONS[reason]}
    </span>
  );
};

export const Empty: FC<PropsWithChildren<{ icon: string; title: string }>> = ({
  icon,
  title,
  children,
}) => (
  <section class="empty">
    <Icon path={icon} />
    <h2>{title}</h2>
    <p class="muted">{children}</p>
  </section>
);

export const Pager: FC<{ path: string; page: number; hasMore: boolean }> = ({
  path,
  page,
  hasMore,
}) =>
  page > 1 || hasMore ? (
    <nav class="links" aria-label="Pages">
      {page > 1 && <a href={`${path}?page=${page - 1}`}>Previous page</a>}
      {hasMore && <a href={`${path}?page=${page + 1}`}>Next page</a>}
    </nav>
  ) : null;
