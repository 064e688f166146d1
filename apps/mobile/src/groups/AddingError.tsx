import { Banner } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../api/ApiError';
import { ErrorBanner } from '../core/ErrorBanner';

interface AddingErrorProps {
  error: Error | null;
  /** How many people were picked. */
  count: number;
}

/** Why people could not be put in a group. The server does not say which of them it refused. */
export function AddingError({ error, count }: AddingErrorProps): ReactElement {
  const { t } = useTranslation('people');
  const blocked = hasErrorCode(error, 'blocked_by_you');
  if (!blocked && !hasErrorCode(error, 'contacts_only', 'not_found')) {
    return <ErrorBanner error={error} />;
  }
  const reason = t(blocked ? 'group.cannotAddBlocked' : 'group.cannotAdd', { count });
  return <Banner role="alert" tone="danger" icon="account-lock-outline" title={reason} />;
}
