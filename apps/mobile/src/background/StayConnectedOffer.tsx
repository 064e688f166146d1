import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useChatState } from '../chat/hooks';
import { QuestionCard } from '../core/ui/QuestionCard';
import { useStayConnected } from './useStayConnected';

/** Asked once, when there is first a conversation in which the member could miss something. */
export function StayConnectedOffer(): ReactElement | null {
  const { t } = useTranslation('background');
  const { isPossible, notifies, on, choose, ...battery } = useStayConnected();
  const [justAccepted, setJustAccepted] = useState(false);
  const isTalking = useChatState(({ conversations }) =>
    Object.values(conversations).some(({ lastMessage }) => lastMessage)
  );

  function accept(): void {
    choose(true);
    setJustAccepted(true);
  }

  if (on && justAccepted && battery.isBatteryLimited) {
    return (
      <QuestionCard
        title={t('battery.title')}
        body={t('battery.body')}
        answers={[
          { variant: 'secondary', label: t('battery.skip'), onPress: () => setJustAccepted(false) },
          { label: t('battery.open'), onPress: battery.openBatterySettings },
        ]}
      />
    );
  }
  if (on !== undefined || !notifies || !isTalking) return null;
  return isPossible ? (
    <QuestionCard
      title={t('offer.title')}
      body={t('offer.body')}
      answers={[
        { variant: 'secondary', label: t('offer.decline'), onPress: () => choose(false) },
        { label: t('title'), onPress: accept },
      ]}
    />
  ) : (
    <QuestionCard
      title={t('impossible.title')}
      body={t('impossible.body')}
      answers={[
        { variant: 'secondary', label: t('impossible.seen'), onPress: () => choose(false) },
      ]}
    />
  );
}
