import { ApiError } from '../../api/ApiError';
import { t } from '../../i18n';
import { formatTime } from '../text/time';

/** Plain words for anything thrown. */
export function errorText(error: unknown): string {
  if (!(error instanceof ApiError)) return t('somethingWentWrong');
  const until = error.retryAt ? { context: 'until', time: formatTime(error.retryAt) } : undefined;
  return t(`errors:${error.code}`, { defaultValue: t('somethingWentWrong'), ...until });
}
