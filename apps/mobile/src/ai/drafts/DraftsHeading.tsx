import type { Drafts } from '@hereabouts/contracts';
import { pinnedTextScale, spacing, Text } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { shortName } from '../../chat/wording';
import { useHasLasted } from '../../core/hooks';
import { t } from '../../i18n';
import { SLOW_ANSWER_MS } from '../queries';

interface HeadingProps {
  title: string;
  detail?: string;
}

/** What a set of drafts is for, and the words that it answers or reworks. */
export function describeDrafts({ mode, target }: Drafts, typed?: string): HeadingProps {
  if (mode === 'rework') return { title: t('ai:drafts.rework'), detail: typed };
  if (!target) return { title: t('ai:drafts.opener') };
  return { title: t('ai:drafts.reply', { name: shortName(target.sender) }), detail: target.text };
}

export function DraftsHeading({ title, detail }: HeadingProps): ReactElement {
  const line = {
    variant: 'meta',
    numberOfLines: 1,
    maxFontSizeMultiplier: pinnedTextScale,
  } as const;
  return (
    <View aria-live="polite" style={styles.heading}>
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

/** The heading while there are no drafts to describe. */
export function useWaitingHeading(fetching: boolean): HeadingProps {
  const slow = useHasLasted(SLOW_ANSWER_MS, fetching);
  if (slow) return { title: t('ai:drafts.slow'), detail: t('ai:drafts.slowHint') };
  return { title: t(fetching ? 'ai:drafts.loading' : 'ai:drafts.panel') };
}

const styles = StyleSheet.create({
  heading: { flex: 1, marginStart: spacing.sm, paddingVertical: spacing.sm },
});
