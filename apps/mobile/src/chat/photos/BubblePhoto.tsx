import { isAmongStrangers, photoOf, type Message, type Photo } from '@hereabouts/contracts';
import type { IconName } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { personName } from '../../people/person';
import { useChat } from '../ChatContext';
import type { UnsentPhoto } from '../engine/state';
import { useChatState } from '../hooks';
import { useRowSetting } from '../messages/RowContext';
import type { MessageItem } from '../messages/rows';
import { PhotoFrame } from './PhotoFrame';
import { usePhoto, type PhotoLoad } from './usePhoto';

const ICONS: Partial<Record<PhotoLoad['status'], IconName>> = {
  closed: 'eye-outline',
  offline: 'cloud-off-outline',
  failed: 'refresh',
  gone: 'image-off-outline',
};

export function BubblePhoto({ message, outgoing }: MessageItem): ReactElement | undefined {
  if (outgoing?.photo) return <QueuedPhoto message={message} photo={outgoing.photo} />;
  const photo = photoOf(message);
  // Rows are recycled, and the key keeps a tap on one stranger's photo from opening another.
  return photo && <SentPhoto key={photo.id} message={message} photo={photo} />;
}

interface PhotoProps<Shown> {
  message: Message;
  photo: Shown;
}

function QueuedPhoto({ message, photo }: PhotoProps<UnsentPhoto>): ReactElement {
  const { t } = useTranslation('photos');
  const { openMenu } = useRowSetting();
  const { state } = useChat().photos;
  const uri = useStore(state, ({ unsent }) => unsent[photo.id]);
  const share = useStore(state, ({ progress }) => progress[photo.id]);
  // Its last bytes leave the app well before they reach the server.
  const text =
    share === 1 ? t('finishing') : t('sending', { percent: Math.floor(100 * (share ?? 0)) });
  const showMenu = (): void => openMenu(message);
  return (
    <PhotoFrame
      photo={photo}
      uri={uri}
      label={t('mine')}
      note={share === undefined ? undefined : { text }}
      onPress={showMenu}
      onLongPress={showMenu}
    />
  );
}

function SentPhoto({ message, photo }: PhotoProps<Photo>): ReactElement {
  const { t } = useTranslation('photos');
  const navigation = useNavigation();
  const { openMenu } = useRowSetting();
  const { conversationId, seq, mine, sender } = message;
  const [tapped, setTapped] = useState(false);
  const fromStranger = useChatState(({ conversations }) => {
    const conversation = conversations[conversationId];
    return !conversation || (!mine && isAmongStrangers(conversation));
  });
  const { uri, status, retry } = usePhoto(conversationId, photo.id, tapped || !fromStranger);
  const showMenu = (): void => openMenu(message);
  const actions: Partial<Record<typeof status, () => void>> = {
    shown: () => navigation.navigate('Photo', { conversationId, seq }),
    closed: () => setTapped(true),
    failed: retry,
  };
  return (
    <PhotoFrame
      photo={photo}
      uri={uri}
      label={mine ? t('mine') : t('theirs', { name: personName(sender) })}
      note={status === 'shown' ? undefined : { text: t(`status.${status}`), icon: ICONS[status] }}
      onPress={actions[status] ?? showMenu}
      onLongPress={showMenu}
    />
  );
}
