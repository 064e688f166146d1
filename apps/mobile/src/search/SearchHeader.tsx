import { limits } from '@hereabouts/contracts';
import { Button, SearchField, spacing } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

interface SearchHeaderProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchHeader(field: SearchHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <SearchField
        {...field}
        autoFocus
        clearLabel={t('clear')}
        maxLength={limits.messageSearch.queryLength}
        style={styles.field}
      />
      <Button
        pinned
        variant="ghost"
        size="small"
        label={t('cancel')}
        onPress={() => navigation.goBack()}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    paddingVertical: spacing.sm,
  },
  field: { flex: 1 },
});
