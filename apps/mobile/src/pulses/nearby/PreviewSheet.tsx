import { type NearbyPulse, type ReportTarget } from '@hereabouts/contracts';
import { Button, IconButton, Sheet, spacing, Text } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../../api/ApiError';
import { useMe } from '../../auth/me';
import { LocationErrorBanner } from '../../location/LocationBanners';
import { ReportSheet } from '../../people/ReportSheet';
import { Appearance } from '../Appearance';
import { LifeRing, PulseIcon } from '../life/LifeRing';
import { describeLife } from '../life/lifeWords';
import { useLife } from '../life/useLife';
import { useJoinPulse } from '../useJoinPulse';
import { PulseFacts } from './PulseFacts';

interface PreviewSheetProps {
  /** Null keeps the sheet closed. */
  pulse: NearbyPulse | null;
  onClose: () => void;
}

export function PreviewSheet({ pulse, onClose }: PreviewSheetProps): ReactElement {
  const { t } = useTranslation(['pulses', 'common']);
  const navigation = useNavigation();
  const { pulseVisibility } = useMe();
  const [reporting, setReporting] = useState<ReportTarget | null>(null);
  const join = useJoinPulse();

  function enter({ id }: { id: string }): void {
    onClose();
    navigation.navigate('Conversation', { conversationId: id });
  }

  return (
    <>
      <Sheet
        visible={pulse !== null}
        title={pulse?.title ?? ''}
        closeLabel={t('common:close')}
        onClose={onClose}
        onClosed={join.reset}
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
        footer={
          <>
            <LocationErrorBanner error={join.error} />
            <Button
              label={t('preview.join')}
              loading={join.isPending}
              disabled={hasErrorCode(join.error, 'removed', 'faded', 'not_found')}
              onPress={() => pulse && join.mutate(pulse.id, { onSuccess: enter })}
            />
          </>
        }
      >
        {pulse && <Outline pulse={pulse} />}
        <Appearance note={t(`preview.${pulseVisibility}`)} />
      </Sheet>
      <ReportSheet target={reporting} onClose={() => setReporting(null)} onReported={onClose} />
    </>
  );
}

interface OutlineProps {
  pulse: NearbyPulse;
}

function Outline({ pulse }: OutlineProps): ReactElement {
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
          <PulseFacts pulse={pulse} people={t('people', { count: pulse.participantCount })} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  life: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginVertical: spacing.xs },
  words: { flex: 1 },
});
