import { POLL_RESULT_EVENT, type MessageOf } from '@hereabouts/contracts';
import type { MessageSummary } from '../chat/extension';
import { listOf } from '../chat/wording';
import { isolate } from '../core/text/isolate';
import { t } from '../i18n';

export function describeResult(leaders: string[]): string {
  const options = leaders.map(isolate);
  if (options.length > 1) return t('polls:result.tie', { options: listOf(options) });
  return options[0] ? t('polls:result.winner', { option: options[0] }) : t('polls:result.none');
}

export function describeResultLine({ system, deleted }: MessageOf<'system'>): string | undefined {
  // No other system line is ever deleted.
  if (deleted) return t('polls:result.deleted');
  if (system?.event !== POLL_RESULT_EVENT) return undefined;
  const [question, ...leaders] = system.values;
  if (!question) return t('polls:result.earlier');
  return t('polls:result.line', { question: isolate(question), result: describeResult(leaders) });
}

export function summarizePoll({ text }: MessageOf<'poll'>): MessageSummary {
  return { text: t('polls:summary', { question: text ?? '' }) };
}
