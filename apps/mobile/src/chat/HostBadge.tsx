import type { Person } from '@hereabouts/contracts';
import { Tag, useTheme } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../i18n';

/** Drawn apart from the name, in a frame of its own, so that no name can pass for it. */
export function HostBadge({ person }: { person: Person }): ReactElement | null {
  const borderColor = useTheme().colors.accent;
  if (!person.host) return null;
  return <Tag label={t('board:host.badge')} style={[styles.frame, { borderColor }]} />;
}

const styles = StyleSheet.create({
  frame: { borderWidth: 1, paddingHorizontal: 5, paddingVertical: 0 },
});
