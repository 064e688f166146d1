import { IconButton } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConversationProps } from '../chat/extension';
import { useCallPeer } from './useCallPeer';

export function CallButtons({ conversation }: ConversationProps): ReactElement | null {
  const { t } = useTranslation('calls');
  const callPeer = useCallPeer(conversation.id);
  if (!callPeer) return null;
  return (
    <>
      <IconButton icon="phone-outline" label={t('media.audio')} onPress={() => callPeer('audio')} />
      <IconButton icon="video-outline" label={t('media.video')} onPress={() => callPeer('video')} />
    </>
  );
}
