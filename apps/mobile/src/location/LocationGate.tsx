import { EmptyState, SkeletonRows, spacing, Text } from '@hereabouts/design';
import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUpdateMe } from '../auth/me';
import { useOpenSettings } from '../core/services/useOpenSettings';
import type { LocationFix } from '../native/device';
import type { Location } from './useLocation';

type Look = Omit<ComponentProps<typeof EmptyState>, 'title'>;

interface LocationGateProps {
  location: Location;
  children: (fix: LocationFix) => ReactNode;
}

/** Shows its children once the position is known; until then, why not and what to do about it. */
export function LocationGate({
  location: { state, retry },
  children,
}: LocationGateProps): ReactNode {
  const { t } = useTranslation(['pulses', 'common']);
  const openSettings = { label: t('common:openSettings'), onPress: useOpenSettings() };
  const updateMe = useUpdateMe();

  if (state.kind === 'fix') return children(state);
  if (state.kind === 'locating') {
    return (
      <View style={styles.locating}>
        <Text aria-hidden variant="meta" tone="muted">
          {t('location.locating')}
        </Text>
        <SkeletonRows variant="card" count={4} label={t('location.locating')} />
      </View>
    );
  }

  const tryAgain = { label: t('common:tryAgain'), onPress: retry };
  const share = {
    label: t('location.sharingOff.action'),
    onPress: () => updateMe.mutate({ locationSharing: true }),
  };
  const looks: Record<typeof state.kind, Look> = {
    asking: { icon: 'map-marker-radius-outline' },
    denied: { icon: 'map-marker-off-outline', action: openSettings },
    servicesOff: { icon: 'crosshairs-off', action: tryAgain, secondaryAction: openSettings },
    timedOut: { icon: 'crosshairs-question', tone: 'warning', action: tryAgain },
    sharingOff: { icon: 'map-marker-off-outline', tone: 'muted', action: share },
  };
  return (
    <EmptyState
      {...looks[state.kind]}
      title={t(`location.${state.kind}.title`)}
      body={t(`location.${state.kind}.body`)}
    />
  );
}

const styles = StyleSheet.create({
  locating: { gap: 10, paddingHorizontal: spacing.lg },
});
