/** @jsxImportSource hono/jsx */
import { mdiHistory } from '@mdi/js';
import type { FC } from 'hono/jsx';
import type { LogEntry } from '../entities';
import { Empty, Frame, PAGE_SIZE, Pager, ReasonTag, type Visit } from './Frame';
import { paths } from './paths';
import { counted, dateAndTime, DEEDS } from './wording';

/** `entries` holds one more than fits, if there is another page. */
export const LogPage: FC<{ visit: Visit; entries: LogEntry[] }> = ({ visit, entries }) => (
  <Frame visit={visit} tab="log">
    {entries.length === 0 ? (
      <Empty icon={mdiHistory} title="Nothing in the log">
        Every action is listed here for a year, with who took it.
      </Empty>
    ) : (
      <>
        <h2 class="tag">Every action, latest first</h2>
        <ul class="list">
          {entries.slice(0, PAGE_SIZE).map(entry => (
            <LogLine entry={entry} />
          ))}
        </ul>
      </>
    )}
    <Pager path={paths.log} page={visit.page} hasMore={entries.length > PAGE_SIZE} />
  </Frame>
);

export const LogLine: FC<{ entry: LogEntry }> = ({ entry }) => (
  <li>
    <div>
      <p>
        <b>{DEEDS[entry.action]}</b>
        {entry.subject && (
          <>
            {' · '}
            <bdi>{entry.subject}</bdi>
          </>
        )}
      </p>
      {entry.note && (
        <p class="words" dir="auto">
          “{entry.note}”
        </p>
      )}
      <p class="hint">
        <bdi>{entry.actorName}</bdi> · {dateAndTime.format(entry.createdAt)}
        {entry.closedReports > 0 && ` · closed ${counted(entry.closedReports, 'report')}`}
      </p>
    </div>
    {entry.reason && <ReasonTag reason={entry.reason} />}
  </li>
);
