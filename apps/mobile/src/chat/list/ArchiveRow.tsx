import { Badge, Icon, spacing, Text, Touchable } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PICTURE_SIZE } from './ChatRow';
import type { ArchiveSummary } from './listItems';

export function ArchiveRow({ count, mentionCount, hasFailure }: ArchiveSummary): ReactElement {
  const { t } = useTranslation(['chat', 'everyday']);
  const navigation = useNavigation();
  return (
    <Touchable
      feedback="highlight"
      onPress={() => navigation.navigate('ArchivedChats')}
      style={styles.row}
    >
      <View style={styles.picture}>
        <Icon name="archive-outline" tone="muted" />
      </View>
      <Text weight="semiBold" style={styles.title}>
        {t('everyday:archive.title')}
      </Text>
      {hasFailure && (
        <Icon name="alert-circle" size={22} tone="danger" label={t('failure.notSent')} />
      )}
      <Badge prefix="@" count={mentionCount} label={t('mentions.count', { count: mentionCount })} />
      <Text variant="meta" tone="muted">
        {count}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  picture: { width: PICTURE_SIZE, alignItems: 'center' },
  title: { flex: 1 },
});
