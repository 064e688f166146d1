/** @jsxImportSource hono/jsx */
import { mdiAccountCheckOutline } from '@mdi/js';
import type { FC } from 'hono/jsx';
import type { Suspension } from '../../auth/entities';
import { referenceOf } from '../../auth/suspensionNotice';
import { Empty, Frame, PAGE_SIZE, Pager, ReasonTag, type Visit } from './Frame';
import { paths } from './paths';
import { dateAndTime } from './wording';

interface SuspendedPageProps {
  visit: Visit;
  /** One more than fits, if there is another page. */
  suspensions: (Suspension & { subject?: string | null })[];
  /** The reference that was searched for. */
  sought: string;
}

export const SuspendedPage: FC<SuspendedPageProps> = ({ visit, suspensions, sought }) => (
  <Frame visit={visit} tab="suspended">
    {(sought || suspensions.length > 0) && (
      <div class="caption">
        <h2 class="tag">Suspended accounts, latest first</h2>
        <form class="find" role="search" action={paths.suspended}>
          <input
            type="search"
            name="reference"
            value={sought}
            aria-label="Reference"
            placeholder="Reference in an appeal"
          />
          <button class="button secondary">Find</button>
        </form>
      </div>
    )}
    {suspensions.length === 0 ? (
      <Empty
        icon={mdiAccountCheckOutline}
        title={sought ? 'No suspension has that reference' : 'Nobody is suspended'}
      >
        A suspension is listed here until it ends or is lifted.
      </Empty>
    ) : (
      <ul class="list">
        {suspensions.slice(0, PAGE_SIZE).map(suspension => {
          const { subject, reason, createdAt, endsAt, phoneKey } = suspension;
          return (
            <li>
              <div>
                <p>
                  <b dir="auto">{subject ?? 'An account'}</b>
                </p>
                <p>{endsAt ? `Until ${dateAndTime.format(endsAt)}` : 'For good'}</p>
                <p class="hint">
                  Since {dateAndTime.format(createdAt)} · Reference {referenceOf(suspension)}
                </p>
              </div>
              {reason && <ReasonTag reason={reason} />}
              <form method="post" action={paths.suspended}>
                {/* Not the account's id, which would lead from an alias to its profile. */}
                <button class="button secondary" name="lift" value={phoneKey}>
                  Lift suspension
                </button>
              </form>
            </li>
          );
        })}
      </ul>
    )}
    <Pager path={paths.suspended} page={visit.page} hasMore={suspensions.length > PAGE_SIZE} />
  </Frame>
);
