import {
  Badge,
  Icon,
  pinnedTextScale,
  radius,
  spacing,
  Text,
  Touchable,
  useTheme,
  type IconName,
} from '@hereabouts/design';
import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { features } from '../wiring/features';
import type { TabRoutes } from '../routes';

type TabName = keyof TabRoutes;

const ICONS: Record<TabName, { resting: IconName; selected: IconName }> = {
  Chats: { resting: 'chat-outline', selected: 'chat' },
  Nearby: { resting: 'access-point', selected: 'access-point' },
  Settings: { resting: 'cog-outline', selected: 'cog' },
};

interface TabButtonProps {
  name: TabName;
  selected: boolean;
  onPress: () => void;
}

function badgeHookOf(name: TabName): () => number {
  return features.flatMap(feature => feature.tabBadges?.[name] ?? [])[0] ?? (() => 0);
}

function dotHookOf(name: TabName): () => string | undefined {
  return features.flatMap(feature => feature.tabDots?.[name] ?? [])[0] ?? (() => undefined);
}

function TabButton({ name, selected, onPress }: TabButtonProps): ReactElement {
  const { t } = useTranslation();
  const useBadgeCount = badgeHookOf(name);
  const count = useBadgeCount();
  const useDot = dotHookOf(name);
  const dot = useDot();
  const backgroundColor = useTheme().colors.danger;
  const title = t(`tabs.${name}`);
  const counted = count > 0 ? t('tabs.withBadge', { tab: title, count }) : title;
  const tone = selected ? 'accent' : 'muted';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={dot ? `${counted}, ${dot}` : counted}
      onPress={onPress}
      style={styles.tab}
    >
      <View>
        <Icon name={ICONS[name][selected ? 'selected' : 'resting']} size={24} tone={tone} />
        <View style={styles.badge}>
          <Badge count={count} tone="danger" />
          {dot && count === 0 && <View style={[styles.dot, { backgroundColor }]} />}
        </View>
      </View>
      <Text
        variant="caption"
        weight="bold"
        tone={tone}
        align="center"
        maxFontSizeMultiplier={pinnedTextScale}
      >
        {title}
      </Text>
    </Touchable>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors } = useTheme();
  const look = {
    backgroundColor: colors.surface,
    borderTopColor: colors.line,
    paddingBottom: insets.bottom,
  };
  return (
    <View role="tablist" style={[styles.bar, look]}>
      {state.routes.map(({ key, name, params }, index) => (
        <TabButton
          key={key}
          name={name as TabName}
          selected={index === state.index}
          onPress={() => {
            navigation.emit({ type: 'tabPress', target: key, canPreventDefault: true });
            navigation.navigate(name, params);
          }}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingVertical: spacing.sm },
  // Wider than the icon, so that "99+" stays on one line.
  badge: { position: 'absolute', top: -6, start: 16, width: 64, alignItems: 'flex-start' },
  dot: { top: spacing.xs, start: spacing.sm, width: 10, height: 10, borderRadius: radius.pill },
});
