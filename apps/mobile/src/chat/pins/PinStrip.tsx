import type { Message } from '@hereabouts/contracts';
import { Sheet, spacing } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ErrorBanner } from '../../core/ui/ErrorBanner';
import { isInCharge } from '../conversationFacts';
import type { ConversationProps } from '../extension';
import { NoticeStrip } from '../NoticeStrip';
import { PinCard } from './PinCard';
import { usePinning, usePins } from './queries';

/** The latest pin, which opens them all. It is there only once something is pinned. */
export function PinStrip({ conversation }: ConversationProps): ReactElement {
  const { t } = useTranslation(['everyday', 'common']);
  const navigation = useNavigation();
  const pins = usePins(conversation.id).data ?? [];
  const unpin = usePinning('remove', { inlineError: true });
  const [isOpen, setOpen] = useState(false);
  const [latest] = pins;
  if (isOpen && !latest) setOpen(false);

  function close(): void {
    setOpen(false);
    unpin.reset();
  }

  function goTo({ conversationId, seq }: Message): void {
    close();
    navigation.navigate('Conversation', { conversationId, seq });
  }

  return (
    <>
      {latest && (
        <NoticeStrip
          icon="pin-outline"
          title={t('pins.count', { count: pins.length })}
          text={latest.message.text ?? ''}
          onPress={() => setOpen(true)}
        />
      )}
      <Sheet
        visible={isOpen}
        title={t('pins.title')}
        closeLabel={t('common:close')}
        onClose={close}
      >
        <View style={styles.pins}>
          <ErrorBanner error={unpin.error} />
          {pins.map(pin => (
            <PinCard
              key={pin.message.seq}
              pin={pin}
              onOpen={() => goTo(pin.message)}
              onUnpin={isInCharge(conversation) ? () => unpin.mutate(pin.message) : undefined}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  pins: { gap: spacing.sm },
});
