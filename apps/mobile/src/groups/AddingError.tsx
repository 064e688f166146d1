import type { Profile } from '@hereabouts/contracts';
import { Banner } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, hasErrorCode } from '../api/ApiError';
import { listOf } from '../chat/wording';
import { ErrorBanner } from '../core/ui/ErrorBanner';
import { isolate } from '../core/text/isolate';

const REASONS = ['contacts_only', 'blocked_by_you', 'not_found'] as const;
const MOST_NAMES = 4;

interface AddingErrorProps {
  error: Error | null;
  picked: Profile[];
}

/** Who could not be put in a group, and why. */
export function AddingError({ error, picked }: AddingErrorProps): ReactElement {
  const { t } = useTranslation('people');
  const reason = REASONS.find(code => hasErrorCode(error, code));
  const names = picked
    .filter(({ id }) => error instanceof ApiError && error.userIds?.includes(id))
    .map(({ displayName }) => isolate(displayName));
  if (!reason || names.length === 0) return <ErrorBanner error={error} />;
  if (names.length > MOST_NAMES) {
    const unnamed = names.splice(MOST_NAMES - 1);
    names.push(t('group.others', { count: unnamed.length }));
  }
  return (
    <Banner
      role="alert"
      tone="danger"
      icon="account-lock-outline"
      title={t('group.cannotAdd', { names: listOf(names) })}
      subtitle={t(`group.because.${reason}`)}
    />
  );
}
