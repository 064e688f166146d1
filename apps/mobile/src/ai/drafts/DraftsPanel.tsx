import { DRAFT_STEERS, type Conversation } from '@hereabouts/contracts';
import {
  Banner,
  Button,
  Card,
  Chip,
  ChipGroup,
  Icon,
  IconButton,
  spacing,
} from '@hereabouts/design';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { t } from '../../i18n';
import { AiNotice } from '../AiNotice';
import { useDraftsQuery, type DraftsAsked } from '../queries';
import { DraftRow, DraftSkeletons } from './DraftRow';
import { describeDrafts, DraftsHeading, useWaitingHeading } from './DraftsHeading';
import { useDraftsControls } from './DraftsProvider';

interface DraftsPanelProps {
  conversation: Conversation;
  asked: DraftsAsked;
  style: StyleProp<ViewStyle>;
}

export function DraftsPanel({ conversation, asked, style }: DraftsPanelProps): ReactElement {
  const { ask, close, pick } = useDraftsControls();
  const { data, error, isFetching } = useDraftsQuery(asked);
  const { body } = asked;
  const failed = error !== null && !isFetching;
  const stale = data !== undefined && (conversation.lastMessage?.seq ?? 0) > asked.lastSeq;
  const steers = DRAFT_STEERS.filter(steer => steer !== 'decline' || data?.target !== null);
  const refresh = (): void => ask({ ...body, variation: (body.variation ?? 0) + 1 });
  const waitingHeading = useWaitingHeading(isFetching);
  // My own words, reworked, need not be an answer to anything.
  const answered = data?.mode === 'rework' ? body.targetSeq : data?.target?.seq;

  return (
    <Card padding="none" aria-label={t('ai:drafts.panel')} style={[styles.panel, style]}>
      <View style={styles.header}>
        <Icon name="creation" size={18} tone="accent" />
        <DraftsHeading {...(data ? describeDrafts(data, body.text) : waitingHeading)} />
        {data && (
          <IconButton
            icon="refresh"
            size="small"
            tone="muted"
            label={t('ai:drafts.refresh')}
            onPress={refresh}
          />
        )}
        <IconButton
          icon="close"
          size="small"
          tone="muted"
          label={t('ai:drafts.close')}
          onPress={close}
        />
      </View>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
        <View style={[styles.body, failed && styles.last]}>
          {stale && (
            <Banner
              role="status"
              tone="warning"
              title={t('ai:drafts.stale')}
              trailing={
                <Button
                  size="small"
                  variant="ghost"
                  label={t('ai:drafts.update')}
                  onPress={() => ask({})}
                />
              }
            />
          )}
          {data?.drafts.map(draft => (
            <DraftRow
              key={draft.text}
              draft={draft}
              stale={stale}
              onPress={() => pick(draft.text, answered)}
            />
          ))}
          {isFetching && <DraftSkeletons />}
          {failed && (
            <AiNotice
              action="draft"
              error={error}
              failedTitle={t('ai:drafts.failed')}
              onRetry={refresh}
            />
          )}
        </View>
        {!failed && (
          <ChipGroup label={t('ai:drafts.steering')} style={styles.chips}>
            {steers.map(steer => (
              <Chip
                key={steer}
                role="checkbox"
                label={t(`ai:drafts.steers.${steer}`)}
                selected={steer === body.steer}
                disabled={isFetching}
                onPress={() => ask({ ...body, steer: steer === body.steer ? undefined : steer })}
              />
            ))}
          </ChipGroup>
        )}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: { flexShrink: 1 },
  header: { flexDirection: 'row', alignItems: 'center', paddingStart: spacing.md },
  body: { gap: spacing.sm, paddingHorizontal: spacing.md },
  last: { paddingBottom: spacing.md },
  chips: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
