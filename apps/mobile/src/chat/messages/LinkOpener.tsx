import { Dialog, Text } from '@hereabouts/design';
import { createContext, useMemo, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { showError } from '../../core/feedback/toast';
import { useServices } from '../../core/services/services';
import { useProvided } from '../../core/services/useProvided';
import { mayImitate, siteOf } from './links';

type LinkActions = Record<'open' | 'ask', (url: string) => void>;

const LinkContext = createContext<LinkActions | null>(null);

export function useLinks(): LinkActions {
  return useProvided(LinkContext);
}

/** Opens the links inside it, and holds the question that comes before a stranger's. */
export function LinkOpener({ children }: PropsWithChildren): ReactElement {
  const { t } = useTranslation(['chat', 'common']);
  const { device } = useServices();
  const [asked, ask] = useState('');
  const actions = useMemo(
    () => ({ ask, open: (url: string) => void device.openUrl(url).catch(showError) }),
    [device]
  );
  const site = siteOf(asked);

  function confirm(): void {
    ask('');
    actions.open(asked);
  }

  return (
    <LinkContext value={actions}>
      {children}
      <Dialog
        visible={asked !== ''}
        title={t('link.title')}
        body={t(mayImitate(site) ? 'link.imitation' : 'link.body')}
        confirmLabel={t('link.open')}
        cancelLabel={t('common:cancel')}
        onConfirm={confirm}
        onCancel={() => ask('')}
      >
        <Text variant="rowTitle">{site}</Text>
      </Dialog>
    </LinkContext>
  );
}
