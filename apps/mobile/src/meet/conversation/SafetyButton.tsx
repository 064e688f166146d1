import { knownAs, meetChatEndpoints } from '@hereabouts/contracts';
import { IconButton } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChat } from '../../chat/ChatContext';
import { isClosed } from '../../chat/conversationFacts';
import type { ConversationProps } from '../../chat/extension';
import { MenuItem, MenuSheet } from '../../chat/MenuItem';
import { usePersonSheets } from '../../chat/PersonSheets';
import { ConfirmRequest } from '../../core/ui/ConfirmRequest';
import { useServices } from '../../core/services/services';
import { useBlockOn } from '../../people/blocks';
import { useExplain } from './AboutSheet';

/** The shield in a meet chat's header. */
export function SafetyButton({ conversation }: ConversationProps): ReactElement | null {
  const { id, peer } = conversation;
  const { t } = useTranslation(['meet', 'people']);
  const { api } = useServices();
  const chat = useChat();
  const sheets = usePersonSheets();
  const explain = useExplain();
  const { muted } = conversation;
  const blocked = useBlockOn(peer ? knownAs(peer) : undefined) !== undefined;
  const [shown, show] = useState<'menu' | 'end' | null>(null);
  const close = (): void => show(null);

  async function end(): Promise<void> {
    await api.call(meetChatEndpoints.end, { params: { id } });
    await chat.refresh(id);
  }

  if (!peer || peer.kind === 'deleted') return null;
  return (
    <>
      <IconButton icon="shield-outline" label={t('chat.safety')} onPress={() => show('menu')} />
      <MenuSheet visible={shown === 'menu'} title={t('chat.safety')} onClose={close}>
        <MenuItem icon="information-outline" label={t('chat.about')} onPress={explain} />
        {!isClosed(conversation) && (
          <>
            <MenuItem
              icon={muted ? 'bell-outline' : 'bell-off-outline'}
              label={t(muted ? 'chat.unmute' : 'chat.mute')}
              onPress={() =>
                chat.changes.add({
                  kind: 'alerts',
                  conversationId: conversation.id,
                  alerts: muted ? 'all' : 'none',
                })
              }
            />
            <MenuItem icon="exit-to-app" label={t('chat.end')} onPress={() => show('end')} />
          </>
        )}
        <MenuItem
          icon="flag-outline"
          label={t('people:report.action')}
          onPress={() => sheets.report({ kind: 'persona', personaId: peer.id }, peer)}
        />
        {!blocked && (
          <MenuItem
            destructive
            icon="cancel"
            label={t('people:block.action')}
            onPress={() => sheets.block(peer)}
          />
        )}
      </MenuSheet>
      <ConfirmRequest
        subject={shown === 'end' ? id : null}
        title={t('chat.endTitle')}
        body={t('chat.endBody')}
        confirmLabel={t('chat.end')}
        request={end}
        onClose={close}
      />
    </>
  );
}
