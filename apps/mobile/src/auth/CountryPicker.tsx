import { EmptyState, ListRow, SearchField, Sheet, spacing, Text } from '@hereabouts/design';
import type { CountryCode } from 'libphonenumber-js';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { List } from '../core/ui/List';
import { searchCountries } from './countries';

interface CountryListProps {
  onPick: (country: CountryCode) => void;
}

interface CountryPickerProps extends CountryListProps {
  visible: boolean;
  onClose: () => void;
}

function CountryList({ onPick }: CountryListProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const [query, setQuery] = useState('');
  const matches = useMemo(() => searchCountries(query), [query]);
  return (
    <>
      <SearchField
        label={t('country.search')}
        clearLabel={t('common:clear')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <List
        key={query}
        data={matches}
        keyExtractor={({ code }) => code}
        ListEmptyComponent={
          <EmptyState compact icon="earth" title={t('country.none')} body={t('country.noneHint')} />
        }
        renderItem={({ item: { code, name, flag, prefix } }) => (
          <ListRow
            leading={<Text variant="heading">{flag}</Text>}
            title={name}
            value={prefix}
            aria-label={`${name} ${prefix}`}
            onPress={() => onPick(code)}
          />
        )}
      />
    </>
  );
}

export function CountryPicker({ onPick, ...sheet }: CountryPickerProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  return (
    <Sheet
      {...sheet}
      title={t('country.title')}
      closeLabel={t('common:close')}
      scroll={false}
      padded={false}
    >
      <CountryList onPick={onPick} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
});
