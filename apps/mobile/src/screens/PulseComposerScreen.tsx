import { limits } from '@hereabouts/contracts';
import { Button, Screen } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasErrorCode } from '../api/ApiError';
import { DiscardGuard } from '../core/ui/DiscardGuard';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import { RoughPositionError } from '../location/freshPosition';
import { LocationErrorBanner } from '../location/LocationBanners';
import type { ScreenProps } from '../routes';
import { Appearance, useAppearanceChoice } from '../pulses/Appearance';
import { PulseFields } from '../pulses/composer/PulseFields';
import { OwnPulses } from '../pulses/composer/OwnPulses';
import { RadiusPicture } from '../pulses/composer/RadiusPicture';
import { RoughPositionDialog } from '../pulses/composer/RoughPositionDialog';
import { usePulseForm } from '../pulses/composer/usePulseForm';
import { useStartPulse } from '../pulses/composer/useStartPulse';
import { useMyPulses } from '../pulses/queries';

export function PulseComposerScreen({
  route,
  navigation,
}: ScreenProps<'PulseComposer'>): ReactElement {
  const { t } = useTranslation('pulses');
  const form = usePulseForm(route.params?.preset);
  const mine = useMyPulses().data;
  const atLimit = mine !== undefined && mine.length >= limits.pulse.activePerOwner;
  const start = useStartPulse();
  const appearance = useAppearanceChoice();
  // My pulses above the form explain that refusal, and stop doing so once I have ended one.
  const explained = mine !== undefined && hasErrorCode(start.error, 'pulse_limit');
  const rough = start.error instanceof RoughPositionError ? start.error : null;

  function submit({ anyway } = { anyway: false }): void {
    const values = form.validate();
    if (!values) return;
    start.submit({ values, anyway, as: appearance.choice }, ({ id }) =>
      navigation.replace('Conversation', { conversationId: id })
    );
  }

  return (
    <Screen
      scroll
      header={<ScreenHeader dismiss="close" title={t('composer.heading')} />}
      footer={
        <>
          <LocationErrorBanner error={explained || rough ? null : start.error} />
          <Button
            label={t('start')}
            loading={start.isPending}
            disabled={atLimit}
            onPress={submit}
          />
        </>
      }
      style={styles.body}
    >
      {mine && <OwnPulses pulses={mine} atLimit={atLimit} />}
      {!atLimit && <RadiusPicture radiusM={form.values.radiusM} />}
      <PulseFields form={form} />
      <View style={styles.last}>
        <Appearance {...appearance} note={t('composer.publicPlace')} />
        <RoughPositionDialog
          accuracyM={rough?.accuracyM ?? null}
          radiusM={form.values.radiusM}
          onConfirm={() => submit({ anyway: true })}
          onCancel={start.reset}
        />
        <DiscardGuard unsaved={form.unsaved} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { paddingBottom: 0 },
  last: { marginTop: 'auto' },
});
