import { pulseEndpoints } from '@hereabouts/contracts';
import { ListRow, Section } from '@hereabouts/design';
import { useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../../auth/me';
import { useChat } from '../../chat/ChatContext';
import { isClosed } from '../../chat/conversationFacts';
import type { ConversationProps } from '../../chat/extension';
import { conversationKey } from '../../core/queries/conversationKey';
import { useServices } from '../../core/services/services';
import { ConfirmRequest } from '../../core/ui/ConfirmRequest';

/** Offered only for an alias that I use nowhere else, where my name would unmask it too. */
export function ShowMyName({ conversation }: ConversationProps): ReactElement {
  const { t } = useTranslation('pulses');
  const { api } = useServices();
  const chat = useChat();
  const { displayName, pulseAlias } = useMe();
  const [warning, warn] = useState<string | null>(null);
  const { id, me } = conversation;
  const isAlias = me.kind === 'alias' && !isClosed(conversation);
  const { data } = useQuery({
    queryKey: conversationKey(id, 'appearance', me.id),
    queryFn: () => api.call(pulseEndpoints.appearance, { params: { id } }),
    enabled: isAlias,
    staleTime: 0,
  });

  function ask(): void {
    const body = t('showName.body', { alias: me.name, name: displayName ?? '' });
    // A number may follow the alias.
    warn(me.name.startsWith(pulseAlias) ? `${body} ${t('showName.replaced')}` : body);
  }

  async function showName(): Promise<void> {
    await api.call(pulseEndpoints.showName, { params: { id } });
    void chat.refresh(id);
  }

  return (
    <>
      {isAlias && data?.canShowName && (
        <Section label={t('appearance.label')}>
          <ListRow
            icon="account-eye-outline"
            title={t('showName.action')}
            subtitle={t('appearAs', { name: me.name })}
            onPress={ask}
          />
        </Section>
      )}
      <ConfirmRequest
        subject={warning}
        destructive={false}
        title={t('showName.title')}
        body={warning ?? ''}
        confirmLabel={t('showName.confirm')}
        request={showName}
        onClose={() => warn(null)}
      />
    </>
  );
}
