import type { NearbyPulse, Pulse, ReportTarget } from '@hereabouts/contracts';
import { Banner, Button, IconButton, onDemand, Sheet, spacing, Text } from '@hereabouts/design';
import type { UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../../api/ApiError';
import { useChatState } from '../../chat/hooks';
import { LocationErrorBanner } from '../../location/LocationBanners';
import { ReportSheet } from '../../people/ReportSheet';
import { Appearance, useAppearanceChoice } from '../Appearance';
import { LifeRing, PulseIcon } from '../life/LifeRing';
import { describeLife } from '../life/lifeWords';
import { useLife } from '../life/useLife';
import { PulseFacts } from '../PulseFacts';
import { useJoinPulse } from '../useJoinPulse';
import { PeekedMessages } from './PeekedMessages';
import { usePeek, usePulseOutline } from './queries';

/** The refusals that tell, before I try, that I cannot join. */
const OBSTACLES = [
  { code: 'not_found', icon: 'access-point-off', tone: 'muted' },
  { code: 'faded', icon: 'access-point-off', tone: 'muted' },
  { code: 'removed', icon: 'account-remove-outline', tone: 'danger' },
  { code: 'out_of_range', icon: 'map-marker-distance', tone: 'warning' },
] as const;

/** That a pulse is over is known without a position, so it comes before any other trouble. */
function obstacleTo(
  outline: UseQueryResult<Pulse>,
  error: unknown
): (typeof OBSTACLES)[number] | undefined {
  const isOver = outline.data && outline.data.state !== 'active';
  return OBSTACLES.find(
    ({ code }) =>
      hasErrorCode(outline.error, code) || hasErrorCode(error, code) || (code === 'faded' && isOver)
  );
}

export interface Previewed {
  id: string;
  /** Its row, if it was in a list. That is shown until the server has answered. */
  listed?: NearbyPulse;
}

interface PreviewSheetProps {
  /** Null keeps the sheet closed. */
  previewed: Previewed | null;
  onJoined: () => void;
  onClose: () => void;
}

export const PreviewSheet = onDemand(MountedPreviewSheet, props => props.previewed);

function MountedPreviewSheet({ previewed, onJoined, onClose }: PreviewSheetProps): ReactElement {
  const { t } = useTranslation(['pulses', 'common']);
  const { id, listed } = previewed ?? {};
  const appearance = useAppearanceChoice(id);
  const [reporting, setReporting] = useState<ReportTarget | null>(null);
  const join = useJoinPulse();
  const { reset } = join;
  useEffect(() => reset, [id, reset]);

  // Also if Join's answer was lost, or a link was opened before my conversations had loaded.
  const isIn = useChatState(state => !!id && id in state.conversations) && !join.isPending;
  const enter = useEffectEvent(onJoined);
  useEffect(() => {
    if (isIn) enter();
  }, [isIn]);

  const peek = usePeek(id);
  const error = join.error ?? peek.error;
  const outline = usePulseOutline(listed && !error ? undefined : id);
  const obstacle = obstacleTo(outline, error);
  const inRange = obstacle ? undefined : peek.data;
  const pulse =
    obstacle?.code === 'not_found' ? undefined : (inRange?.pulse ?? outline.data ?? listed);

  function checkAgain(): void {
    reset();
    void peek.refetch();
  }

  const footer = obstacle ? (
    obstacle.code === 'out_of_range' && (
      <Button
        variant="secondary"
        label={t('preview.checkAgain')}
        loading={peek.isFetching}
        onPress={checkAgain}
      />
    )
  ) : (
    <>
      <LocationErrorBanner error={error} />
      <Button
        label={t('preview.join')}
        loading={join.isPending}
        onPress={() => id && join.mutate({ id, as: appearance.choice })}
      />
    </>
  );

  return (
    <>
      <Sheet
        visible={previewed !== null}
        title={pulse?.title ?? t('preview.untitled')}
        closeLabel={t('common:close')}
        onClose={onClose}
        actions={
          pulse && (
            <IconButton
              icon="flag-outline"
              size="small"
              tone="muted"
              label={t('info.report')}
              onPress={() => setReporting({ kind: 'pulse', pulseId: pulse.id })}
            />
          )
        }
        footer={footer}
      >
        {pulse && (
          <Outline
            pulse={pulse}
            distanceM={obstacle ? undefined : (inRange ?? listed)?.distanceM}
          />
        )}
        {obstacle ? (
          <Banner
            role="alert"
            icon={obstacle.icon}
            tone={obstacle.tone}
            title={t(`preview.obstacles.${obstacle.code}.title`)}
            subtitle={t(`preview.obstacles.${obstacle.code}.body`)}
          />
        ) : (
          <>
            <Appearance
              {...appearance}
              returningAs={inRange?.returningAs}
              note={t('preview.readable')}
            />
            <PeekedMessages peek={peek} />
          </>
        )}
      </Sheet>
      <ReportSheet target={reporting} onClose={() => setReporting(null)} onReported={onClose} />
    </>
  );
}

interface OutlineProps {
  pulse: Pulse;
  distanceM?: number;
}

function Outline({ pulse, distanceM }: OutlineProps): ReactElement {
  const { t } = useTranslation('pulses');
  const life = useLife(pulse);
  return (
    <>
      {pulse.description !== null && (
        <Text userText variant="label" tone="muted">
          {pulse.description}
        </Text>
      )}
      <View style={styles.life}>
        <LifeRing life={life}>
          <PulseIcon life={life} />
        </LifeRing>
        <View style={styles.words}>
          <Text variant="rowTitle" tone={life.tone} tabular>
            {describeLife(life)}
          </Text>
          <PulseFacts
            distanceM={distanceM}
            people={t('people', { count: pulse.participantCount })}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  life: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: spacing.xs },
  words: { flex: 1 },
});
