import {
  isUpcoming,
  limits,
  MINUTE_MS,
  planStage,
  type MeetChat,
  type Message,
} from '@hereabouts/contracts';
import { Button, useRoom } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSuggestionsControls } from '../../ai/suggestions/SuggestionsProvider';
import type { ConversationProps } from '../../chat/extension';
import { useChatState } from '../../chat/hooks';
import { MenuItem } from '../../chat/MenuItem';
import { errorText } from '../../core/feedback/errorText';
import { useNow } from '../../core/services/hooks';
import { usePropose } from '../plan/PlanSheet';
import { useExplain } from './AboutSheet';
import { KeepInTouch } from './KeepInTouch';
import { ownPlan, useMeetChat } from './meetChat';
import { Offer } from './Offer';

/** Above the composer. It makes way for the keyboard and for suggested replies. */
export function NextSteps({ conversation }: ConversationProps): ReactElement | null {
  const typing = useKeyboardState(keyboard => keyboard.isVisible);
  const choosingSuggestion = useSuggestionsControls().asked !== null;
  if (conversation.kind !== 'meet' || typing || choosingSuggestion) return null;
  return <LoadedSteps conversation={conversation} />;
}

/** Behind the plus button, where both steps are always to be had. */
export function NextStepsMenu({ conversation }: ConversationProps): ReactElement | null {
  return conversation.kind === 'meet' ? <StepItems /> : null;
}

function StepItems(): ReactElement {
  const { t } = useTranslation('meet');
  return (
    <>
      <MenuItem icon="map-marker-plus-outline" label={t('plan.make')} onPress={usePropose()} />
      <MenuItem icon="account-plus-outline" label={t('keep.action')} onPress={useExplain()} />
    </>
  );
}

function LoadedSteps({ conversation }: ConversationProps): ReactElement | null {
  const { t } = useTranslation(['meet', 'common']);
  const { data: chat, error, refetch } = useMeetChat(conversation.id);
  if (chat) return <Offers chat={chat} />;
  return (
    error && (
      <Offer title={t('plan.loadFailed')} body={errorText(error)}>
        <Button size="small" label={t('common:tryAgain')} onPress={() => void refetch()} />
      </Offer>
    )
  );
}

function haveBothTalked(messages: readonly Message[] = []): boolean {
  const texts = messages.filter(({ type }) => type === 'text');
  const mine = texts.filter(message => message.mine).length;
  return Math.min(mine, texts.length - mine) >= limits.meet.messagesToKeep;
}

function Offers({ chat }: { chat: MeetChat }): ReactElement | null {
  const { t } = useTranslation('meet');
  const propose = usePropose();
  const { short } = useRoom();
  const now = useNow(MINUTE_MS);
  const talked = useChatState(state =>
    haveBothTalked(state.histories[chat.conversationId]?.messages)
  );
  const plan = ownPlan(chat);
  if (short && plan && isUpcoming(plan, now)) return null;

  // Many meet without saying so in the app, so a plan whose time is over counts too.
  const mayHaveMet = chat.met || (plan !== undefined && planStage(plan, now) === 'past');
  const offersKeeping = chat.agreed || talked || mayHaveMet;
  return (
    <>
      {!plan && !(short && offersKeeping) && (
        <Offer title={t('plan.prompt')} body={t('plan.promptBody')}>
          <Button size="small" variant="secondary" label={t('plan.make')} onPress={propose} />
        </Offer>
      )}
      {offersKeeping && <KeepInTouch chat={chat} />}
    </>
  );
}
