import type { Person } from '@hereabouts/contracts';
import { Sheet } from '@hereabouts/design';
import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isClosed } from '../../chat/conversationFacts';
import type { ConversationProps } from '../../chat/extension';
import { useProvided } from '../../core/services/useProvided';
import { Points } from '../../settings/Points';
import { MeetCardView } from '../card/MeetCardView';
import { KeepInTouch } from './KeepInTouch';
import { useMeetChat } from './meetChat';

const ExplainContext = createContext<(() => void) | null>(null);

/** Opens the sheet with the other's card, the chat's rules and Keep in touch. */
export function useExplain(): () => void {
  return useProvided(ExplainContext);
}

function shownOf({ kind, userId }: Person): 'profile' | 'firstName' | 'alias' {
  if (userId) return 'profile';
  return kind === 'named' ? 'firstName' : 'alias';
}

export function AboutSheet({
  conversation,
  children,
}: PropsWithChildren<ConversationProps>): ReactElement {
  const { id, peer, me } = conversation;
  const { t } = useTranslation(['meet', 'common']);
  const chat = useMeetChat(id).data;
  const [visible, setVisible] = useState(false);
  const close = (): void => setVisible(false);
  return (
    <ExplainContext value={() => setVisible(true)}>
      {children}
      <Sheet
        visible={visible}
        title={t('chat.about')}
        closeLabel={t('common:close')}
        onClose={close}
        footer={chat && !isClosed(conversation) && <KeepInTouch chat={chat} onAnswered={close} />}
      >
        {peer && chat?.card && (
          <MeetCardView
            person={peer}
            details={chat.card}
            newHere={chat.newHere}
            subtitle={t(`intents.${chat.card.intent}.phrase`)}
          />
        )}
        <Points
          points={[
            {
              icon: me.kind === 'named' ? 'account-outline' : 'incognito',
              title: t('chat.appearance', { name: me.name }),
              body: t(`chat.shown.${shownOf(me)}`),
            },
            { icon: 'timer-sand', title: t('chat.lifetime'), body: t('chat.lifetimeBody') },
            { icon: 'shield-outline', title: t('chat.advice'), body: t('chat.adviceBody') },
          ]}
        />
      </Sheet>
    </ExplainContext>
  );
}
