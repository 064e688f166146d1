import { Button, spacing, Text, useLiveRegion } from '@hereabouts/design';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../services/services';
import { emergencyNumber, INTERNATIONAL_EMERGENCY_NUMBER } from '../text/emergencyNumber';

/** Hands the emergency number to the phone's dialler, which calls only if the member then says so. */
export function EmergencyCall(): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const number = emergencyNumber(device.region);
  const dial = useMutation({
    mutationFn: () => device.openUrl(`tel:${number}`),
    meta: { inlineError: true },
  });
  // The region is a setting of the phone, and does not follow a traveller.
  const hint = number === INTERNATIONAL_EMERGENCY_NUMBER ? 'hint' : 'hintAbroad';
  const advice = t(`emergency.${dial.isError ? 'failed' : hint}`, {
    number,
    abroad: INTERNATIONAL_EMERGENCY_NUMBER,
  });
  const live = useLiveRegion(dial.isError ? advice : undefined);
  return (
    <View style={styles.call}>
      <Button
        variant="danger"
        icon="phone-alert"
        label={t('emergency.call', { number })}
        onPress={dial.mutate}
      />
      <Text {...live} variant="meta" tone={dial.isError ? 'danger' : 'muted'} align="center">
        {advice}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  call: { gap: spacing.sm },
});
