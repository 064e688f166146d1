import { cleanLine, limits, type Profile } from '@hereabouts/contracts';
import { Banner, EmptyState, SearchField, spacing, Text } from '@hereabouts/design';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { List } from '../core/ui/List';
import { QueryState } from '../core/ui/QueryState';
import { useContacts, useMemberSearch } from './directory';
import { finderRows } from './finderRows';
import { NobodyFound } from './NobodyFound';

interface PeopleFinderProps {
  /** Shown above the contacts while nothing is being searched for. */
  actions?: ReactNode;
  chatPartners: Profile[];
  renderPerson: (profile: Profile) => ReactElement;
}

/** The people I know, under a search for any member by name or number. */
export function PeopleFinder({
  actions,
  chatPartners,
  renderPerson,
}: PeopleFinderProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const [text, setText] = useState('');
  const contacts = useContacts();
  const search = useMemberSearch(text);
  const searching = cleanLine(text) !== '';
  const rows = useMemo(
    () => finderRows(text, { contacts: contacts.data, chats: chatPartners, others: search.data }),
    [text, contacts.data, chatPartners, search.data]
  );
  const query = searching ? search : contacts;
  const partial = rows.length > 0 && query.data === undefined && query.isPaused;

  return (
    <>
      <SearchField
        label={t('finder.search')}
        placeholder={t('finder.searchHint')}
        clearLabel={t('common:clear')}
        maxLength={limits.search.queryLength}
        value={text}
        onChangeText={setText}
        style={styles.search}
      />
      <List
        tabIndex={0}
        data={rows}
        keyExtractor={row => (typeof row === 'string' ? row : row.id)}
        getItemType={row => typeof row}
        maintainVisibleContentPosition={{ disabled: true }}
        // Hidden rather than unmounted, so that matching goes on during a search.
        ListHeaderComponent={<View style={searching && styles.hidden}>{actions}</View>}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <Text role="heading" aria-level={2} variant="tag" tone="muted" style={styles.heading}>
              {t(`finder.${item}`)}
            </Text>
          ) : (
            renderPerson(item)
          )
        }
        ListFooterComponent={
          partial ? (
            <Banner
              tone="muted"
              icon="cloud-off-outline"
              title={t('common:offline.title')}
              subtitle={t('finder.offline')}
              style={styles.offline}
            />
          ) : (
            <QueryState compact query={query}>
              {() =>
                rows.length === 0 &&
                (searching ? (
                  <NobodyFound />
                ) : (
                  <EmptyState
                    compact
                    icon="account-search-outline"
                    title={t('finder.noContacts.title')}
                    body={t('finder.noContacts.body')}
                  />
                ))
              }
            </QueryState>
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.sm },
  offline: { margin: spacing.lg },
  hidden: { display: 'none' },
  heading: { paddingHorizontal: spacing.lg, paddingTop: spacing.lg, paddingBottom: spacing.xs },
});
