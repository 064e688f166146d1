import { meetChatEndpoints, type MeetChat } from '@hereabouts/contracts';
import { Button, useRoom } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSuggestionsControls } from '../../ai/suggestions/SuggestionsProvider';
import type { ConversationProps } from '../../chat/extension';
import { MenuItem } from '../../chat/MenuItem';
import { errorText } from '../../core/feedback/errorText';
import { FoldedSteps } from './FoldedSteps';
import { useChatChange, useMeetChat } from './meetChat';
import { Offer } from './Offer';
import { PlanCard } from './PlanCard';
import { usePropose } from './PlanSheet';

/** The plan and Keep in touch. They make way for the keyboard and for suggested replies. */
export function MeetPanel({ conversation }: ConversationProps): ReactElement | null {
  const typing = useKeyboardState(keyboard => keyboard.isVisible);
  const choosingSuggestion = useSuggestionsControls().asked !== null;
  const { short } = useRoom();
  if (conversation.kind !== 'meet' || typing || choosingSuggestion) return null;
  const steps = <Steps conversation={conversation} />;
  return short ? <FoldedSteps conversation={conversation}>{steps}</FoldedSteps> : steps;
}

export function PlanMenuItem({ conversation }: ConversationProps): ReactElement | null {
  return conversation.kind === 'meet' ? <MakePlan /> : null;
}

function MakePlan(): ReactElement {
  const { t } = useTranslation('meet');
  return <MenuItem icon="map-marker-plus-outline" label={t('plan.make')} onPress={usePropose()} />;
}

function Steps({ conversation }: ConversationProps): ReactElement | null {
  const { t } = useTranslation(['meet', 'common']);
  const { data: chat, error, refetch } = useMeetChat(conversation.id);
  const propose = usePropose();
  if (!chat) {
    return (
      error && (
        <Offer title={t('plan.loadFailed')} body={errorText(error)}>
          <Button size="small" label={t('common:tryAgain')} onPress={() => void refetch()} />
        </Offer>
      )
    );
  }
  return (
    <>
      {chat.plan ? (
        <PlanCard conversation={conversation} plan={chat.plan} />
      ) : (
        <Offer title={t('plan.prompt')} body={t('plan.promptBody')}>
          <Button size="small" variant="secondary" label={t('plan.make')} onPress={propose} />
        </Offer>
      )}
      <KeepInTouch {...chat} />
    </>
  );
}

function KeepInTouch({ conversationId: id, agreed }: MeetChat): ReactElement {
  const { t } = useTranslation('meet');
  const toggle = useChatChange(api =>
    api.call(meetChatEndpoints.keep, { params: { id }, body: { agreed: !agreed } })
  );
  const stage = agreed ? 'agreed' : 'offer';
  return (
    <Offer title={t(`keep.${stage}.title`)} body={t(`keep.${stage}.body`)}>
      <Button
        size="small"
        variant={agreed ? 'secondary' : 'primary'}
        label={t(`keep.${stage}.action`)}
        loading={toggle.isPending}
        onPress={toggle.mutate}
      />
    </Offer>
  );
}
