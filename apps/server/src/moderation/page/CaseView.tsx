/** @jsxImportSource hono/jsx */
import type { FC, PropsWithChildren } from 'hono/jsx';
import type { CaseFile } from '../cases/caseFile';
import { accusedName, subjectOf, type ReadReport } from '../cases/readReports';
import { Avatar } from './Avatar';
import { Evidence } from './Evidence';
import { ReasonTag } from './Frame';
import { LogLine } from './LogPage';
import { counted, dateAndTime, roughlyWhen } from './wording';

export const CaseView: FC<PropsWithChildren<{ file: CaseFile; now: number }>> = ({
  file,
  now,
  children,
}) => {
  const { lead, reports, earlierActions, accountMadeAt, messageState } = file;
  const reporters = file.reporterCount === 1 ? 'reporter' : 'reporters';
  const facts = [
    accountMadeAt ? `Account made ${roughlyWhen(accountMadeAt, now)}` : 'Account deleted',
    `${counted(file.reportCount, 'report')} from ${counted(file.reporterCount, 'person', 'people')}`,
    earlierActions.length > 0
      ? counted(earlierActions.length, 'earlier action')
      : 'no earlier action',
  ];
  const [, ...otherViews] = distinct(reports, ({ seen, hasPhoto }) => [seen, hasPhoto]);
  const remarks = distinct(reports, ({ reason, note }) => [reason, note]).filter(
    ({ reason, note }) => note || reason !== lead.reason
  );
  return (
    <article class="card case">
      <header>
        <Avatar name={accusedName(lead)} />
        <div>
          <h2 dir="auto">{subjectOf(lead)}</h2>
          <p class="muted">{facts.join(' · ')}</p>
        </div>
        {file.isSuspended && <span class="badge danger">Suspended</span>}
        {messageState === 'folded' && <span class="badge warning">Hidden for now</span>}
        {messageState === 'gone' && <span class="badge muted">Message gone</span>}
      </header>
      {file.isUrgent && (
        <p class="notice urgent">
          If someone may be harmed, or a child is involved, tell the operator now: they can go to
          the police, and the evidence is not kept for ever.
        </p>
      )}

      <div class="caption">
        <h3 class="tag">What the {reporters} saw</h3>
        <span class="facts">
          <ReasonTag reason={lead.reason} />
          {dateAndTime.format(lead.createdAt)}
        </span>
      </div>
      <Evidence report={lead} />
      {otherViews.length > 0 && (
        <details>
          <summary>What {counted(otherViews.length, 'other report')} copied</summary>
          {otherViews.map(report => (
            <Evidence report={report} />
          ))}
        </details>
      )}

      {remarks.length > 0 && (
        <>
          <h3 class="tag">What the {reporters} said</h3>
          <ul class="remarks">
            {remarks.map(({ reason, note }) => (
              <li>
                <ReasonTag reason={reason} />
                {note ? (
                  <p class="words" dir="auto">
                    {note}
                  </p>
                ) : (
                  <p class="muted">No note</p>
                )}
              </li>
            ))}
          </ul>
        </>
      )}
      {earlierActions.length > 0 && (
        <details>
          <summary>Earlier actions on this account</summary>
          {/* Without the names that it went by then, which would tie one alias to another. */}
          <ul class="list">
            {earlierActions.map(entry => (
              <LogLine entry={{ ...entry, subject: null }} />
            ))}
          </ul>
        </details>
      )}
      {children}
    </article>
  );
};

/** The first report of each kind. */
function distinct(reports: ReadReport[], kindOf: (report: ReadReport) => unknown): ReadReport[] {
  const kinds = reports.map(report => JSON.stringify(kindOf(report)));
  return reports.filter((_, index) => kinds.indexOf(kinds[index] ?? '') === index);
}
