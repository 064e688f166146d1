import {
  HOUR_MS,
  limits,
  MINUTE_MS,
  planStage,
  type Plan,
  type PlanStage,
} from '@hereabouts/contracts';
import {
  Card,
  Icon,
  pinnedTextScale,
  Ring,
  spacing,
  Text,
  useLiveRegion,
  useRoom,
  type IconName,
  type Tone,
} from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { shortName } from '../../chat/wording';
import { useNow } from '../../core/services/hooks';
import { isolate } from '../../core/text/isolate';
import { FoldHeading } from '../../core/ui/FoldHeading';
import { PlanActions } from './PlanActions';
import type { PlanProps } from './planRequests';
import { formatPlanTime } from './planTime';

type ShownStage = Exclude<PlanStage, 'gone'>;

/** With an icon, there is nothing left to count down to. */
const LOOKS: Record<ShownStage, { tone: Tone; icon?: IconName }> = {
  proposed: { tone: 'accent' },
  lapsed: { tone: 'warning', icon: 'clock-alert-outline' },
  confirmed: { tone: 'success' },
  near: { tone: 'success' },
  met: { tone: 'success', icon: 'check' },
  past: { tone: 'muted', icon: 'history' },
};

/** With large text the actions scroll, so that the messages and the composer stay in view. */
const ACTIONS_SHARE = 0.27;

/** The one place for a plan, from its proposal until it is over. */
export function PlanPanel(props: PlanProps): ReactElement | null {
  const { t } = useTranslation('meet');
  const now = useNow(MINUTE_MS);
  const typing = useKeyboardState(keyboard => keyboard.isVisible);
  const { short } = useRoom();
  const maxHeight = useWindowDimensions().height * ACTIONS_SHARE;
  const [chosen, choose] = useState<{ step: string; open: boolean }>();
  const stage = planStage(props.plan, now);
  if (stage === 'gone') return null;

  // Folding lasts until there is something new to do.
  const step = `${props.plan.id} ${stage}`;
  const startsOpen = !short && stage !== 'met';
  const open = !typing && (chosen?.step === step ? chosen.open : startsOpen);

  function fold(toOpen: boolean): void {
    Keyboard.dismiss();
    choose({ step, open: toOpen });
  }

  return (
    <Card padding="none" aria-label={t('plan.label')}>
      <FoldHeading opens="down" open={open} onChange={fold} style={styles.heading}>
        <Summary {...props} stage={stage} now={now} whole={open} />
      </FoldHeading>
      {open && (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          style={{ maxHeight }}
          contentContainerStyle={styles.actions}
        >
          <PlanActions {...props} stage={stage} />
        </ScrollView>
      )}
    </Card>
  );
}

interface SummaryProps extends PlanProps {
  stage: ShownStage;
  now: number;
  /** A long place is not cut short. */
  whole: boolean;
}

function Summary({ conversation: { peer }, plan, stage, now, whole }: SummaryProps): ReactElement {
  const { t } = useTranslation('meet');
  const { cramped } = useRoom();
  const name = isolate(peer ? shortName(peer) : '');
  const heading = t(stage === 'proposed' && !plan.mine ? 'plan.asked' : `plan.stages.${stage}`);
  const arrival = stage === 'near' && plan.theirArrival;
  const news = arrival ? t(`arrivals.${arrival}.theirs`, { name }) : undefined;
  const live = useLiveRegion(news ?? heading);
  return (
    <View style={styles.summary}>
      {!cramped && <Countdown plan={plan} stage={stage} now={now} />}
      <View {...live} style={styles.words}>
        <Text variant="tag" tone={LOOKS[stage].tone} maxFontSizeMultiplier={pinnedTextScale}>
          {heading}
        </Text>
        <Text
          userText
          variant="rowTitle"
          weight="extraBold"
          numberOfLines={whole ? undefined : 1}
          maxFontSizeMultiplier={pinnedTextScale}
        >
          {plan.place}
        </Text>
        <View style={styles.facts}>
          <Text variant="meta" tone="muted" maxFontSizeMultiplier={pinnedTextScale}>
            {formatPlanTime(plan.at, now)}
          </Text>
          {news && (
            <Text variant="meta" weight="semiBold" maxFontSizeMultiplier={pinnedTextScale}>
              {news}
            </Text>
          )}
        </View>
      </View>
    </View>
  );
}

interface CountdownProps {
  plan: Plan;
  stage: ShownStage;
  now: number;
}

function Countdown({ plan, stage, now }: CountdownProps): ReactElement {
  const { t } = useTranslation('meet');
  const { tone, icon } = LOOKS[stage];
  const msLeft = Math.max(Date.parse(plan.at) - now, 0);
  const minutes = Math.ceil(msLeft / MINUTE_MS);
  const unit = minutes < 100 ? 'minutes' : 'hours';
  const progress = stage === 'met' ? 1 : Math.min(msLeft / limits.meet.planNearMs, 1);
  return (
    <View aria-hidden>
      <Ring size={48} tone={tone} progress={progress}>
        {icon ? (
          <Icon name={icon} size={20} tone={tone} />
        ) : (
          <Text variant="meta" weight="bold" tone={tone} tabular allowFontScaling={false}>
            {t(`plan.left.${minutes === 0 ? 'none' : unit}`, {
              minutes,
              hours: Math.round(msLeft / HOUR_MS),
            })}
          </Text>
        )}
      </Ring>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.md, paddingVertical: 10 },
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  words: { flex: 1, gap: 1 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  actions: { paddingHorizontal: spacing.md, paddingBottom: 9 },
});
