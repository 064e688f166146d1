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
import { useSuggestions, type SuggestionsAsked } from './queries';
import { SuggestionRow, SuggestionSkeletons } from './SuggestionRow';
import { describeSuggestions, SuggestionsHeading, useWaitingHeading } from './SuggestionsHeading';
import { useSuggestionsControls } from './SuggestionsProvider';

interface SuggestionsPanelProps {
  conversation: Conversation;
  asked: SuggestionsAsked;
  style: StyleProp<ViewStyle>;
}

export function SuggestionsPanel({
  conversation,
  asked,
  style,
}: SuggestionsPanelProps): ReactElement {
  const { ask, close, pick } = useSuggestionsControls();
  const { data, error, isFetching } = useSuggestions(asked);
  const { body } = asked;
  const failed = error !== null && !isFetching;
  // A risky message gets fixed wording, which asking again would not change.
  const risk = data?.risk;
  const steerable = !failed && !risk;
  const stale = data !== undefined && (conversation.lastMessage?.seq ?? 0) > asked.lastSeq;
  const steers = DRAFT_STEERS.filter(steer => steer !== 'decline' || data?.target !== null);
  const refresh = (): void => ask({ ...body, variation: (body.variation ?? 0) + 1 });
  const waitingHeading = useWaitingHeading(isFetching);
  // My own words, reworked, need not be an answer to anything.
  const answered = data?.mode === 'rework' ? body.targetSeq : data?.target?.seq;

  return (
    <Card padding="none" aria-label={t('ai:suggestions.panel')} style={[styles.panel, style]}>
      <View style={styles.header}>
        <Icon name="creation" size={18} tone="accent" />
        <SuggestionsHeading {...(data ? describeSuggestions(data, body.text) : waitingHeading)} />
        {data && !isFetching && !risk && (
          <IconButton
            icon="refresh"
            size="small"
            tone="muted"
            label={t('ai:suggestions.refresh')}
            onPress={refresh}
          />
        )}
        <IconButton
          icon="close"
          size="small"
          tone="muted"
          label={t('ai:suggestions.close')}
          onPress={close}
        />
      </View>
      <ScrollView tabIndex={0} alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
        <View style={[styles.body, !steerable && styles.last]}>
          {stale && (
            <Banner
              role="status"
              tone="warning"
              title={t('ai:suggestions.stale')}
              trailing={
                <Button
                  size="small"
                  variant="ghost"
                  label={t('ai:suggestions.update')}
                  onPress={() => ask({ targetSeq: body.targetSeq })}
                />
              }
            />
          )}
          {risk && (
            <Banner
              tone="warning"
              icon="shield-alert-outline"
              title={t(`ai:suggestions.risks.${risk}`)}
            />
          )}
          {data?.drafts.map(suggestion => (
            <SuggestionRow
              key={suggestion.text}
              suggestion={suggestion}
              stale={stale}
              onPress={() => pick(suggestion.text, answered)}
            />
          ))}
          {isFetching && <SuggestionSkeletons ready={data?.drafts.length ?? 0} />}
          {failed && (
            <AiNotice
              action="draft"
              error={error}
              failedTitle={t('ai:suggestions.failed')}
              onRetry={refresh}
            />
          )}
        </View>
        {steerable && (
          <ChipGroup label={t('ai:suggestions.steering')} style={styles.chips}>
            {steers.map(steer => (
              <Chip
                key={steer}
                role="checkbox"
                label={t(`ai:suggestions.steers.${steer}`)}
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
