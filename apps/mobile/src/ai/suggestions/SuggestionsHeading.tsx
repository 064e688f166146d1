import type { Drafts } from '@hereabouts/contracts';
import { pinnedTextScale, spacing, Text, useLiveRegion } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shortName } from '../../chat/wording';
import { useHasLasted } from '../../core/services/hooks';
import { t } from '../../i18n';
import { SLOW_ANSWER_MS } from '../queries';

interface HeadingProps {
  title: string;
  detail?: string;
}

/** What a set of suggestions is for, and the words that it answers or reworks. */
export function describeSuggestions({ mode, target }: Drafts, typed?: string): HeadingProps {
  if (mode === 'rework') return { title: t('ai:suggestions.rework'), detail: typed };
  if (!target) return { title: t('ai:suggestions.opener') };
  return {
    title: t('ai:suggestions.reply', { name: shortName(target.sender) }),
    detail: target.text,
  };
}

export function SuggestionsHeading({ title, detail }: HeadingProps): ReactElement {
  const live = useLiveRegion(title);
  const line = {
    variant: 'meta',
    numberOfLines: 1,
    maxFontSizeMultiplier: pinnedTextScale,
  } as const;
  return (
    <View {...live} style={styles.heading}>
      <Text {...line} weight="bold">
        {title}
      </Text>
      {detail ? (
        <Text {...line} userText align="left" tone="muted">
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

/** The heading while there are no suggestions to describe. */
export function useWaitingHeading(fetching: boolean): HeadingProps {
  const slow = useHasLasted(SLOW_ANSWER_MS, fetching);
  if (slow) return { title: t('ai:suggestions.slow'), detail: t('ai:suggestions.slowHint') };
  return { title: t(fetching ? 'ai:suggestions.loading' : 'ai:suggestions.panel') };
}

const styles = StyleSheet.create({
  heading: { flex: 1, marginStart: spacing.sm, paddingVertical: spacing.sm },
});
