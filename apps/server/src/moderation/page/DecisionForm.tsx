/** @jsxImportSource hono/jsx */
import { limits, reportReasons } from '@hereabouts/contracts';
import { mdiChevronDown } from '@mdi/js';
import type { FC } from 'hono/jsx';
import { Icon } from '../../pages/Icon';
import { removalsFor, verdictsFor, type CaseFile } from '../cases/caseFile';
import type { Verdict } from '../entities';
import { ALSO_TAKES, counted, REASONS, VERDICTS } from './wording';

const USUAL_TERM = 'suspend-week';
const allOf = new Intl.ListFormat('en-GB');

export const DecisionForm: FC<{ file: CaseFile; action: string; note?: string }> = ({
  file,
  action,
  note,
}) => {
  const verdicts = verdictsFor(file);
  const removals = removalsFor(file);
  const canSuspend = verdicts.includes(USUAL_TERM);
  const inRow = canSuspend ? (['dismiss', ...removals.slice(0, 1)] satisfies Verdict[]) : verdicts;
  const inMenu = verdicts.filter(verdict => ![...inRow, USUAL_TERM].includes(verdict));
  const isInPulse = file.lead.seen.kind === 'pulse';
  const effects = removals
    .filter(removal => !isInPulse || removal !== 'remove-messages')
    .map(removal => ALSO_TAKES[removal]);
  const closed =
    ['the report', 'both reports'][file.reportCount - 1] ??
    `all ${counted(file.reportCount, 'report')}`;
  return (
    <form class="decision" method="post" action={action}>
      <input type="hidden" name="urgentSeen" value={file.urgentCount} />
      {/* In a one-line field, Enter would press the first button. */}
      <textarea
        name="note"
        rows={1}
        maxlength={limits.report.noteLength}
        aria-label="A note for the log"
        placeholder="A note for the log (optional)"
      >
        {note}
      </textarea>
      <div class="verdicts">
        {inRow.map(verdict => (
          <VerdictButton verdict={verdict} look="button secondary" />
        ))}
        {canSuspend && (
          <div class="joined">
            <VerdictButton verdict={USUAL_TERM} look="button danger" />
            <details>
              <summary class="button danger" aria-label="More actions">
                <Icon path={mdiChevronDown} />
              </summary>
              <div class="menu">
                <label class="field">
                  <span class="tag">If suspended, they are told it was for</span>
                  <select name="reason">
                    {reportReasons.map(reason => (
                      <option value={reason} selected={reason === file.lead.reason}>
                        {REASONS[reason]}
                      </option>
                    ))}
                  </select>
                </label>
                {inMenu.map(verdict => (
                  <VerdictButton verdict={verdict} look="item" />
                ))}
              </div>
            </details>
          </div>
        )}
      </div>
      <p class="hint">
        Each of these closes {closed}.
        {canSuspend &&
          ` Suspending ${allOf.format([...effects, 'takes their messages out of every pulse'])}.`}
      </p>
    </form>
  );
};

const VerdictButton: FC<{ verdict: Verdict; look: string }> = ({ verdict, look }) => (
  <button class={look} name="verdict" value={verdict}>
    {VERDICTS[verdict]}
  </button>
);
