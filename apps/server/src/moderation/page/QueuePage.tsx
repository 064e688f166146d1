/** @jsxImportSource hono/jsx */
import { truncate } from '@hereabouts/contracts';
import { mdiCheckCircleOutline, mdiChevronLeft } from '@mdi/js';
import type { FC } from 'hono/jsx';
import { Icon } from '../../pages/Icon';
import type { CaseFile } from '../cases/caseFile';
import type { OpenCase } from '../cases/queue';
import { headlineOf } from '../cases/readReports';
import { CaseView } from './CaseView';
import { DecisionForm } from './DecisionForm';
import { Empty, Frame, PAGE_SIZE, Pager, ReasonTag, type Visit } from './Frame';
import { paths } from './paths';
import { counted, formatAge, placeOf } from './wording';

const HEADLINE_LENGTH = 120;

interface QueuePageProps {
  visit: Visit;
  cases: OpenCase[];
  file?: CaseFile;
  /** A phone has room for the list or for a case, and shows the case only once it is chosen. */
  isChosen?: boolean;
  /** What the moderator had typed. */
  note?: string;
}

export const QueuePage: FC<QueuePageProps> = ({ visit, cases, file, isChosen, note }) => {
  const { page, openCount, now } = visit;
  const onThisPage = (path: string): string => (page > 1 ? `${path}?page=${page}` : path);
  return (
    <Frame visit={visit} tab="queue">
      {openCount === 0 ? (
        <Empty icon={mdiCheckCircleOutline} title="No open reports">
          You’ll get a text when someone reports danger or a risk to a child. Look in every day for
          the rest.
        </Empty>
      ) : (
        <div class={isChosen ? 'split chosen' : 'split'}>
          <nav class="queue" aria-labelledby="order">
            <h2 id="order" class="tag">
              Danger first, then most reported
            </h2>
            {cases.map(({ id, lead, reportCount, openedAt, isUrgent }) => (
              <a
                class="row"
                href={onThisPage(paths.case(id))}
                aria-current={id === file?.id ? 'true' : undefined}
              >
                <span class="facts">
                  <ReasonTag reason={lead.reason} />
                  <span class="place">
                    <bdi>{placeOf(lead)}</bdi>&nbsp;· {counted(reportCount, 'report')}
                  </span>
                  <span>{formatAge(openedAt, now)}</span>
                </span>
                <span class="headline" dir="auto">
                  {truncate(headlineOf(lead, isUrgent), HEADLINE_LENGTH)}
                </span>
              </a>
            ))}
            <Pager path={paths.queue} page={page} hasMore={page * PAGE_SIZE < openCount} />
          </nav>
          <a class="back" href={onThisPage(paths.queue)}>
            <Icon path={mdiChevronLeft} />
            All open cases
          </a>
          {file && (
            <CaseView file={file} now={now}>
              <DecisionForm file={file} note={note} action={onThisPage(paths.case(file.id))} />
            </CaseView>
          )}
        </div>
      )}
    </Frame>
  );
};
