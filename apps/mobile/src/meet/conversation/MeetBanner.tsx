import { limits } from '@hereabouts/contracts';
import { Sheet } from '@hereabouts/design';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConversationProps } from '../../chat/extension';
import { useServices } from '../../core/services/services';
import { formatTimeLeft } from '../../pulses/life/lifeWords';
import { LifetimeBanner } from '../../pulses/life/LifetimeBanner';
import { lifetimeOf } from '../../pulses/life/useLife';
import { Points } from '../../settings/Points';
import { MeetCardView } from '../card/MeetCardView';
import { chatNotificationId } from '../notifications';
import { useMeetChat } from './meetChat';

export function MeetSubtitle({ conversation: { id, peer } }: ConversationProps): string | null {
  const { t } = useTranslation('meet');
  const chat = useMeetChat(id).data;
  if (!chat || peer?.kind === 'deleted') return null;
  return t(chat.card ? 'chat.nearby' : 'chat.inPulse');
}

export function MeetEndedPreview({
  conversation,
  text,
}: ConversationProps & { text: string }): string {
  const { t } = useTranslation('meet');
  return useMeetChat(conversation.id).data?.kept ? t('closing.kept.title') : text;
}

export function MeetBanner({ conversation }: ConversationProps): ReactElement {
  const { id, peer, me } = conversation;
  const { t } = useTranslation(['meet', 'common']);
  const { device } = useServices();
  const chat = useMeetChat(id).data;
  const [explaining, setExplaining] = useState(false);

  useEffect(() => void device.notifications.cancel(chatNotificationId(id)), [device, id]);

  return (
    <>
      <LifetimeBanner
        lifetime={lifetimeOf(conversation)}
        fullMs={limits.meet.chatMs}
        endedTitle={t(chat?.kept ? 'keep.moved' : 'closing.ended.title')}
        describe={life => ({
          title: t('chat.fades', { time: formatTimeLeft(life) }),
          subtitle: t('chat.unless'),
        })}
        onPress={() => setExplaining(true)}
      />
      <Sheet
        visible={explaining}
        title={t('chat.about')}
        closeLabel={t('common:close')}
        onClose={() => setExplaining(false)}
      >
        {peer && chat?.card && (
          <MeetCardView
            person={peer}
            details={chat.card}
            subtitle={t(`intents.${chat.card.intent}.phrase`)}
          />
        )}
        <Points
          points={[
            {
              icon: me.kind === 'named' ? 'account-outline' : 'incognito',
              title: t('chat.appearance', { name: me.name }),
              body: t(me.kind === 'named' ? 'chat.namedBody' : 'chat.aliasBody'),
            },
            { icon: 'timer-sand', title: t('chat.lifetime'), body: t('chat.lifetimeBody') },
            { icon: 'shield-outline', title: t('chat.advice'), body: t('chat.adviceBody') },
          ]}
        />
      </Sheet>
    </>
  );
}
