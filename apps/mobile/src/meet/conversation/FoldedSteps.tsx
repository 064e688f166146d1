import { MINUTE_MS, type Plan } from '@hereabouts/contracts';
import { Card, pinnedTextScale, spacing, Text } from '@hereabouts/design';
import { useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ConversationProps } from '../../chat/extension';
import { FoldHeading } from '../../core/ui/FoldHeading';
import { useNow } from '../../core/services/hooks';
import { useMeetChat } from './meetChat';
import { formatPlanTime } from './planTime';

const TONES = { confirmed: 'success', proposed: 'muted', asked: 'accent' } as const;

/** One row in place of a meet chat's cards, for a screen on which they would hide the messages. */
export function FoldedSteps({
  conversation,
  children,
}: PropsWithChildren<ConversationProps>): ReactElement {
  const { t } = useTranslation('meet');
  const plan = useMeetChat(conversation.id).data?.plan;
  const [open, setOpen] = useState(false);
  return (
    <>
      <Card padding="none">
        <FoldHeading open={open} onChange={setOpen} style={styles.heading}>
          <Text
            variant="secondary"
            weight="bold"
            numberOfLines={2}
            maxFontSizeMultiplier={pinnedTextScale}
          >
            {open ? t('panel.open') : (plan?.place ?? t('panel.title'))}
          </Text>
          {plan && !open && <PlanState plan={plan} />}
        </FoldHeading>
      </Card>
      {open && children}
    </>
  );
}

function PlanState({ plan }: { plan: Plan }): ReactElement {
  const { t } = useTranslation('meet');
  const when = formatPlanTime(plan.at, useNow(MINUTE_MS));
  const unconfirmed = plan.mine ? 'proposed' : 'asked';
  const state = plan.confirmed ? 'confirmed' : unconfirmed;
  return (
    <Text variant="meta" tone={TONES[state]} maxFontSizeMultiplier={pinnedTextScale}>
      {t(`panel.${state}`, { when })}
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.md, paddingVertical: 6 },
});
