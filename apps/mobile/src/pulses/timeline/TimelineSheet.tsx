import { MINUTE_MS } from '@hereabouts/contracts';
import {
  Button,
  Sheet,
  Skeleton,
  spacing,
  Text,
  ThemeProvider,
  useWholeLine,
} from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useFocusAfterSheet } from '../../chat/composer/useFocusAfterSheet';
import { isClosed } from '../../chat/conversationFacts';
import type { ConversationProps, SlotProps } from '../../chat/extension';
import { useNow } from '../../core/services/hooks';
import { QueryState } from '../../core/ui/QueryState';
import { LargeCountdownRing } from '../life/LifeRing';
import { lifetimeOf, useLife } from '../life/useLife';
import { usePulse, usePulseActivity } from '../queries';
import { ActivityChart } from './ActivityChart';
import { MilestoneRow } from './MilestoneRow';
import { headingOf, milestonesOf, summarize, timelineOf } from './timelineFacts';

interface TimelineSheetProps extends SlotProps {
  visible: boolean;
  onClose: () => void;
}

export function TimelineSheet({
  conversation,
  composer,
  visible,
  onClose,
}: TimelineSheetProps): ReactElement {
  const { t } = useTranslation(['pulses', 'common']);
  const focus = useFocusAfterSheet(composer);

  function write(): void {
    focus.request();
    onClose();
  }

  return (
    <Sheet
      hideTitle
      visible={visible}
      title={t('timeline.title')}
      closeLabel={t('common:close')}
      onClose={onClose}
      onClosed={focus.onClosed}
      footer={!isClosed(conversation) && <Button label={t('timeline.write')} onPress={write} />}
    >
      <TimelineBody conversation={conversation} />
    </Sheet>
  );
}

function TimelineBody({ conversation }: ConversationProps): ReactElement {
  const wholeLine = useWholeLine();
  const now = useNow(MINUTE_MS);
  const lifetime = lifetimeOf(conversation);
  const life = useLife(lifetime);
  const timeline = timelineOf(conversation.createdAt, lifetime);
  const pulseQuery = usePulse(conversation.id);
  const activityQuery = usePulseActivity(conversation);
  const waiting = { compact: true, skeleton: <Skeleton height={288} /> };

  return (
    <ThemeProvider drained={life.stage === 'faded'}>
      <View style={styles.head}>
        <LargeCountdownRing life={life} />
        <View style={[styles.words, wholeLine]}>
          <Text role="heading" aria-level={2} variant="heading">
            {headingOf(timeline, life)}
          </Text>
          <Text variant="secondary" tone="muted">
            {summarize(timeline, life.stage, now)}
          </Text>
        </View>
      </View>
      <QueryState {...waiting} query={pulseQuery}>
        {({ lifetimeH }) => (
          <QueryState {...waiting} query={activityQuery}>
            {activity => (
              <>
                <ActivityChart {...{ timeline, activity, lifetimeH }} tone={life.tone} />
                <View role="list">
                  {milestonesOf(timeline, { ...activity, lifetimeH }, now).map(milestone => (
                    <MilestoneRow key={milestone.icon} {...milestone} tone={life.tone} />
                  ))}
                </View>
              </>
            )}
          </QueryState>
        )}
      </QueryState>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.lg,
    marginBottom: spacing.sm,
  },
  words: { flex: 1, gap: spacing.xs },
});
