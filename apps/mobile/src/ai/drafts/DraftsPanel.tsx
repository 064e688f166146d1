import { DRAFT_STEERS, type Conversation, type Drafts } from '@hereabouts/contracts';
import {
  Banner,
  Button,
  Card,
  Chip,
  ChipGroup,
  Icon,
  IconButton,
  spacing,
  Text,
} from '@hereabouts/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shortName } from '../../chat/wording';
import { isolate } from '../../core/isolate';
import { t } from '../../i18n';
import { AiNotice } from '../AiNotice';
import { useDraftsQuery, type DraftsAsked } from '../queries';
import { DraftRow, DraftSkeletons } from './DraftRow';
import { useDraftsControls } from './DraftsProvider';

interface DraftsPanelProps {
  conversation: Conversation;
  asked: DraftsAsked;
}

function headingOf({ mode, target }: Drafts, typed = ''): string {
  if (mode === 'rework') return t('ai:drafts.rework', { text: isolate(typed) });
  if (!target) return t('ai:drafts.opener');
  return t('ai:drafts.reply', {
    name: isolate(shortName(target.sender)),
    text: isolate(target.text),
  });
}

export function DraftsPanel({ conversation, asked }: DraftsPanelProps): ReactElement {
  const { ask, close, pick } = useDraftsControls();
  const { data, error, isFetching } = useDraftsQuery(asked);
  const { body } = asked;
  const failed = error !== null && !isFetching;
  const stale = data !== undefined && (conversation.lastMessage?.seq ?? 0) > asked.lastSeq;
  const steers = DRAFT_STEERS.filter(steer => steer !== 'decline' || data?.target !== null);
  const refresh = (): void => ask({ ...body, variation: (body.variation ?? 0) + 1 });
  const plainHeading = t(failed ? 'ai:drafts.panel' : 'ai:drafts.loading');

  return (
    <Card padding="none" aria-label={t('ai:drafts.panel')}>
      <View style={styles.header}>
        <Icon name="creation" size={18} tone="accent" />
        <Text
          variant="meta"
          tone="muted"
          numberOfLines={2}
          aria-live="polite"
          style={styles.heading}
        >
          {data ? headingOf(data, body.text) : plainHeading}
        </Text>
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
          <DraftRow key={draft.text} draft={draft} stale={stale} onPress={() => pick(draft.text)} />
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
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingStart: spacing.md },
  heading: { flex: 1, marginStart: spacing.xs },
  body: { gap: spacing.sm, paddingHorizontal: spacing.md },
  last: { paddingBottom: spacing.md },
  chips: { paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
