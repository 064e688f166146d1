import { EmptyState } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../auth/me';
import { showError } from '../core/feedback/toast';
import { useServices } from '../core/services/services';

/** Whoever was looked for may not have the app yet. The invitation goes by the share sheet. */
export function NobodyFound(): ReactElement {
  const { t } = useTranslation('people');
  const { device } = useServices();
  const { phone } = useMe();
  const invite = (): void =>
    void device.share(t('finder.noResults.invitation', { phone })).catch(showError);
  return (
    <EmptyState
      compact
      icon="account-search-outline"
      title={t('finder.noResults.title')}
      body={t('finder.noResults.body')}
      action={{ label: t('finder.noResults.invite'), onPress: invite }}
    />
  );
}
