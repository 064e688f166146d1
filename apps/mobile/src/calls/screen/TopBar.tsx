import {
  IconButton,
  pinnedTextScale,
  radius,
  spacing,
  Text,
  touchTarget,
  useTheme,
} from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { personName } from '../../people/person';
import { useCalls } from '../CallContext';
import { CallStatus } from '../CallStatus';
import type { ActiveCall } from '../engine/state';

interface TopBarProps {
  state: ActiveCall;
  /** Carries the name and the timer, while a video has taken the portrait's place. */
  titled: boolean;
  canFlip: boolean;
}

export function TopBar({ state, titled, canFlip }: TopBarProps): ReactElement {
  const { t } = useTranslation('calls');
  const { colors } = useTheme();
  const { minimise } = useCalls();
  return (
    <View style={[styles.bar, { top: useSafeAreaInsets().top }]}>
      <IconButton
        variant="filled"
        icon="chevron-down"
        label={t('controls.minimise')}
        onPress={minimise}
      />
      {titled && (
        <View style={[styles.title, { backgroundColor: colors.raised }]}>
          <Text
            role="heading"
            variant="secondary"
            weight="bold"
            align="center"
            numberOfLines={1}
            maxFontSizeMultiplier={pinnedTextScale}
          >
            {personName(state.call.peer)}
          </Text>
          <CallStatus state={state} variant="meta" />
        </View>
      )}
      <View style={styles.corner}>
        {canFlip && (
          <IconButton
            variant="filled"
            size="small"
            icon="camera-flip"
            label={t('controls.flip')}
            onPress={() => state.session.flipCamera()}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    start: spacing.md,
    end: spacing.md,
    flexDirection: 'row',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.md,
    marginTop: spacing.sm,
  },
  title: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: touchTarget,
    paddingHorizontal: spacing.xl,
    borderRadius: radius.sheet,
  },
  corner: { width: touchTarget },
});
