import { ApiError } from '../../api/ApiError';
import { t } from '../../i18n';
import { formatDayAndTime } from '../text/time';

/** Plain words for anything thrown. */
export function errorText(error: unknown): string {
  if (!(error instanceof ApiError)) return t('somethingWentWrong');
  const { retryAt, refusedAt } = error;
  const until = retryAt
    ? { context: 'until', time: formatDayAndTime(retryAt, refusedAt) }
    : undefined;
  return t(`errors:${error.code}`, { defaultValue: t('somethingWentWrong'), ...until });
}
