import type { MeetCard, MyCard } from '@hereabouts/contracts';
import { Banner, Button, EmptyState, SkeletonRows, spacing } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { errorText } from '../../core/feedback/errorText';
import { useOnline } from '../../core/services/hooks';
import { List } from '../../core/ui/List';
import { QueryState } from '../../core/ui/QueryState';
import { usePull } from '../../core/ui/usePull';
import { PrecisionHint } from '../../location/LocationBanners';
import type { LocationFix } from '../../native/device';
import { MeetCardView } from '../card/MeetCardView';
import { StrangerButton, StrangerMenu, type Stranger } from '../StrangerMenu';
import { WaveButton } from '../waves/WaveButton';
import { usePeople, type People } from './usePeople';

interface PeopleListProps {
  mine: MyCard;
  fix: LocationFix;
}

export function PeopleList({ mine, fix }: PeopleListProps): ReactElement {
  const { t } = useTranslation('meet');
  const navigation = useNavigation();
  const query = usePeople(fix);
  const [stranger, setStranger] = useState<Stranger | null>(null);
  const pull = usePull(query);

  return (
    <>
      <QueryState query={query} skeleton={<PeopleSkeleton />}>
        {({ cards }) => (
          <List
            {...pull}
            data={cards}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <PersonCard card={item} mine={mine} onMenu={setStranger} />}
            maintainVisibleContentPosition={{ disabled: true }}
            contentContainerStyle={[styles.gutter, styles.list]}
            ListHeaderComponent={
              <View style={styles.notices}>
                <Staleness query={query} />
                <PrecisionHint state={fix} />
                {/* Leaves a gap beneath the notices only if there are any. */}
                <View />
              </View>
            }
            ListEmptyComponent={
              <EmptyState
                icon="account-search-outline"
                title={t('people.emptyTitle')}
                body={t('people.emptyBody')}
                action={{
                  icon: 'plus',
                  label: t('people.startPulse'),
                  onPress: () => navigation.navigate('PulseComposer'),
                }}
              />
            }
          />
        )}
      </QueryState>
      <StrangerMenu stranger={stranger} onClose={() => setStranger(null)} />
    </>
  );
}

interface PersonCardProps {
  card: MeetCard;
  mine: MyCard;
  onMenu: (stranger: Stranger) => void;
}

const PersonCard = memo(function PersonCard({ card, mine, onMenu }: PersonCardProps): ReactElement {
  const target = { kind: 'card', cardId: card.id, version: card.version } as const;
  return (
    <View style={styles.card}>
      <MeetCardView
        person={card}
        details={card}
        newHere={card.newHere}
        liked={mine.interests}
        action={<WaveButton person={card} me={mine} intents={[card.intent, mine.intent]} />}
        menu={<StrangerButton person={card} target={target} onPress={onMenu} />}
      />
    </View>
  );
});

export function PeopleSkeleton(): ReactElement {
  const { t } = useTranslation('meet');
  return (
    <SkeletonRows variant="card" count={4} label={t('people.loading')} style={styles.gutter} />
  );
}

/** Why the cards on screen may not be those around me now. */
function Staleness({ query }: { query: UseQueryResult<People> }): ReactElement | null {
  const { t } = useTranslation(['meet', 'common']);
  const online = useOnline();
  const problem = query.error ?? query.data?.stuck;
  if (online && !problem) return null;
  return (
    <Banner
      role="status"
      tone={online ? 'warning' : 'muted'}
      icon={online ? 'alert-outline' : 'cloud-off-outline'}
      title={online ? errorText(problem) : t('common:offline.title')}
      subtitle={t('people.stale')}
      trailing={
        online &&
        query.isError && (
          <Button
            size="small"
            variant="secondary"
            label={t('common:tryAgain')}
            loading={query.isFetching}
            onPress={() => void query.refetch()}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  gutter: { paddingHorizontal: spacing.lg },
  list: { flexGrow: 1, paddingBottom: spacing.xs },
  notices: { gap: spacing.md },
  card: { paddingBottom: spacing.md },
});
