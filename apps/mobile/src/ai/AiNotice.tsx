import { AI_SWITCHES, SECOND_MS, type AiAction } from '@hereabouts/contracts';
import {
  Banner,
  Button,
  EmptyState,
  type Action,
  type IconName,
  type Tone,
} from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError } from '../api/ApiError';
import { useUpdateMe } from '../auth/me';
import { errorText } from '../core/feedback/errorText';
import { useNow, useOnline } from '../core/services/hooks';
import { formatDayAndTime } from '../core/text/time';

interface AiNoticeProps {
  action: AiAction;
  error: unknown;
  /** The words for a model that is slow, down or talking nonsense. */
  failedTitle: string;
  onRetry: () => void;
  /** For when it is all that a sheet shows. */
  large?: boolean;
}

interface Notice {
  icon: IconName;
  tone: Tone;
  title: string;
  body?: string;
  action?: Action;
}

function useNotice({ action, error, failedTitle, onRetry }: AiNoticeProps): Notice {
  const { t } = useTranslation(['ai', 'common']);
  const now = useNow(10 * SECOND_MS);
  const online = useOnline();
  const updateMe = useUpdateMe();
  const { code, retryAt = 0 }: Partial<ApiError> = error instanceof ApiError ? error : {};
  const retry = { label: t('common:tryAgain'), onPress: onRetry };

  if (code === 'ai_limit') {
    const body = t('notice.limitLifts', { time: formatDayAndTime(retryAt, now) });
    const next = retryAt > now ? { body } : { action: retry };
    return { icon: 'timer-sand', tone: 'warning', title: t('errors.ai_limit'), ...next };
  }
  if (code === 'ai_off') {
    const switches = { aiEnabled: true, [AI_SWITCHES[action]]: true };
    const turnOn = {
      label: t('notice.turnOn'),
      loading: updateMe.isPending,
      onPress: () => updateMe.mutate(switches, { onSuccess: () => onRetry() }),
    };
    return { icon: 'creation', tone: 'muted', title: t('notice.off'), action: turnOn };
  }
  if (code === 'offline') {
    const words = online
      ? { title: t('notice.unreached') }
      : { title: t('common:offline.title'), body: t('notice.offline') };
    return { icon: 'cloud-off-outline', tone: 'muted', ...words, action: retry };
  }
  const reason = error ? errorText(error) : undefined;
  const body = code === 'ai_failed' ? t('notice.free') : reason;
  return { icon: 'alert-circle-outline', tone: 'danger', title: failedTitle, body, action: retry };
}

/** Why an AI action gave nothing, and what to do next. */
export function AiNotice(props: AiNoticeProps): ReactElement {
  const notice = useNotice(props);
  if (props.large) return <EmptyState compact {...notice} />;
  const { body, action, ...look } = notice;
  return (
    <Banner
      {...look}
      role="alert"
      subtitle={body}
      trailing={action && <Button size="small" variant="ghost" {...action} />}
    />
  );
}
