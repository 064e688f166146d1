import { limits, type Message, type Tip } from '@hereabouts/contracts';
import { Button, EmptyState, Sheet, Skeleton, spacing, Text } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFocusAfterSheet } from '../../chat/composer/useFocusAfterSheet';
import { isClosed, isInCharge } from '../../chat/conversationFacts';
import type { ConversationProps, SlotProps } from '../../chat/extension';
import { withoutPiledMarks } from '../../chat/messages/folding';
import { LinkedText } from '../../chat/messages/LinkedText';
import { LinkOpener } from '../../chat/messages/LinkOpener';
import { PinCard } from '../../chat/pins/PinCard';
import { usePinning, usePins } from '../../chat/pins/queries';
import { ErrorBanner } from '../../core/ui/ErrorBanner';
import { QueryState } from '../../core/ui/QueryState';
import { usePulse } from '../queries';
import { AnswerableTip } from '../tips/AnswerableTip';
import { useTips } from '../tips/queries';
import { TipCard } from '../tips/TipCard';
import { useTipDraft } from '../tips/useTipDraft';

interface BoardSheetProps extends SlotProps {
  visible: boolean;
  onClose: () => void;
}

export function BoardSheet({
  conversation,
  composer,
  visible,
  onClose,
}: BoardSheetProps): ReactElement {
  const { t } = useTranslation(['board', 'common']);
  const navigation = useNavigation();
  const focus = useFocusAfterSheet(composer);
  const [, setAsTip] = useTipDraft(conversation.id);

  function addTip(): void {
    setAsTip(true);
    focus.request();
    onClose();
  }

  function open({ conversationId, seq }: Message): void {
    onClose();
    navigation.navigate('Conversation', { conversationId, seq });
  }

  return (
    <Sheet
      visible={visible}
      title={t('title')}
      subtitle={t('subtitle')}
      closeLabel={t('common:close')}
      onClose={onClose}
      onClosed={focus.onClosed}
      footer={
        !isClosed(conversation) && <Button icon="plus" label={t('tip.add')} onPress={addTip} />
      }
    >
      <Notices conversation={conversation} onOpen={open} />
    </Sheet>
  );
}

interface NoticesProps extends ConversationProps {
  onOpen: (message: Message) => void;
}

function Notices({ conversation, onOpen }: NoticesProps): ReactElement {
  const { t } = useTranslation('board');
  const { id } = conversation;
  const description = usePulse(id).data?.description;
  const pins = usePins(id).data ?? [];
  const unpin = usePinning('remove', { inlineError: true });
  const tipsQuery = useTips(id);
  const tips = useSteadyOrder(tipsQuery.data?.slice(0, limits.tip.listed) ?? []);
  const closed = isClosed(conversation);
  const isHost = isInCharge(conversation) && !closed;

  // Events tell of changes, but not of a tip that moves up because others have faded.
  const { refetch } = tipsQuery;
  useEffect(() => void refetch({ cancelRefetch: false }), [refetch]);

  return (
    <View style={styles.notices}>
      {description ? (
        <LinkOpener>
          <Text userText={description} selectable style={styles.description}>
            <LinkedText text={withoutPiledMarks(description)} linkTone="accent" fromStranger />
          </Text>
        </LinkOpener>
      ) : null}
      <ErrorBanner error={unpin.error} />
      {pins.map(pin => (
        <PinCard
          key={pin.message.seq}
          pin={pin}
          onOpen={() => onOpen(pin.message)}
          onUnpin={isHost ? () => unpin.mutate(pin.message) : undefined}
        />
      ))}
      {tips.map(tip => {
        const card = { tip, onOpen: () => onOpen(tip.message) };
        const { seq } = tip.message;
        return closed ? (
          <TipCard key={seq} {...card} />
        ) : (
          <AnswerableTip key={seq} {...card} isHost={isHost} />
        );
      })}
      <QueryState compact query={tipsQuery} skeleton={<Skeleton height={88} />}>
        {() =>
          tips.length + pins.length === 0 &&
          !closed && (
            <EmptyState
              compact
              icon="lightbulb-outline"
              title={t('emptyTitle')}
              body={t('emptyBody')}
            />
          )
        }
      </QueryState>
    </View>
  );
}

/** Tips keep their places while the board is open, so that none moves from under a finger. */
function useSteadyOrder(tips: Tip[]): Tip[] {
  const [order, setOrder] = useState<number[]>([]);
  const added = tips.map(tip => tip.message.seq).filter(seq => !order.includes(seq));
  if (added.length > 0) setOrder([...order, ...added]);
  return order.flatMap(seq => tips.find(tip => tip.message.seq === seq) ?? []);
}

const styles = StyleSheet.create({
  notices: { gap: 10 },
  description: { marginBottom: spacing.xs },
});
