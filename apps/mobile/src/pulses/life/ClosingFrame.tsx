import { deletesAt, MINUTE_MS, type Lifetime } from '@hereabouts/contracts';
import { Card, pinnedTextScale, spacing, Text, useLiveRegion } from '@hereabouts/design';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { FoldHeading } from '../../core/ui/FoldHeading';
import { useNow } from '../../core/services/hooks';
import { formatDayAndTime } from '../../core/text/time';
import { useRising } from './useRising';

interface ClosingFrameProps {
  lifetime: Lifetime;
  title: string;
  /** Why it closed, as a sentence. When it will be deleted is added. */
  reason: string;
  children?: ReactNode;
}

/** The card that takes the composer's place after fading. Folded, it leaves room to read. */
export function ClosingFrame({
  lifetime,
  title,
  reason,
  children,
}: ClosingFrameProps): ReactElement {
  const { t } = useTranslation('pulses');
  const deletion = deletesAt(Date.parse(lifetime.fadesAt));
  const time = formatDayAndTime(deletion, useNow(MINUTE_MS));
  const live = useLiveRegion(title);
  const rising = useRising(true);
  const [open, setOpen] = useState(true);
  return (
    <Animated.View style={rising}>
      <Card aria-label={title} style={styles.card}>
        <FoldHeading open={open} onChange={setOpen} style={styles.heading}>
          <Text
            role="heading"
            aria-level={2}
            {...live}
            variant="heading"
            maxFontSizeMultiplier={pinnedTextScale}
          >
            {title}
          </Text>
        </FoldHeading>
        {open && (
          <>
            <Text variant="secondary" tone="muted">
              {reason} {t('life.readable', { time })}
            </Text>
            {children}
          </>
        )}
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  heading: { marginVertical: -spacing.sm },
});
