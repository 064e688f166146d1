import type { MeetStatus } from '@hereabouts/contracts';
import { Button, spacing, useRoom } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../../auth/me';
import { QueryState } from '../../core/ui/QueryState';
import { LocationGate } from '../../location/LocationGate';
import type { Location } from '../../location/useLocation';
import { Intro } from '../Intro';
import { useMeetStatus } from '../queries';
import { WavesOffBanner } from '../waves/WavesOffBanner';
import { Invitation } from './Invitation';
import { OpenBanner } from './OpenBanner';
import { PeopleList, PeopleSkeleton } from './PeopleList';
import { WavesLink } from './WavesLink';

/** Below this height, at normal text size, the intro's picture would push its button out of view. */
const ROOMY_HEIGHT = 800;

interface PeopleSegmentProps {
  location: Location;
}

/** The People segment of Pulse Around Me. */
export function PeopleSegment({ location }: PeopleSegmentProps): ReactElement {
  return (
    <QueryState query={useMeetStatus()} skeleton={<PeopleSkeleton />}>
      {status => (
        <>
          <Pinned {...status} />
          <LocationGate location={location}>
            {fix =>
              status.card ? <PeopleList mine={status.card} fix={fix} /> : <Hidden {...status} />
            }
          </LocationGate>
        </>
      )}
    </QueryState>
  );
}

/** Outside the list and the location gate, so that "Hide me" is always in view. */
function Pinned({ introduced, wavesOn, card, received, sent }: MeetStatus): ReactElement | null {
  const wavesOff = introduced && !wavesOn;
  if (!card && !wavesOff && received.length + sent.length === 0) return null;
  return (
    <View style={styles.pinned}>
      {card && <OpenBanner card={card} />}
      {wavesOff ? <WavesOffBanner /> : <WavesLink received={received} sent={sent} />}
    </View>
  );
}

function Hidden({ introduced }: MeetStatus): ReactElement {
  const { t } = useTranslation('meet');
  const navigation = useNavigation();
  const { pulseVisibility } = useMe();
  const { height, short } = useRoom();
  const editCard = (): void => navigation.navigate('MeetCard');
  return introduced ? (
    <Invitation pictureSize={short ? 120 : 190} title={t('closed.title')} body={t('closed.body')}>
      <Button label={t('closed.action')} onPress={editCard} style={styles.action} />
    </Invitation>
  ) : (
    <Invitation
      pictureSize={height >= ROOMY_HEIGHT ? 120 : undefined}
      title={t('intro.title')}
      body={t('intro.body')}
    >
      <Intro seenAs={pulseVisibility} onDone={editCard} />
    </Invitation>
  );
}

const styles = StyleSheet.create({
  pinned: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  action: { alignSelf: 'center' },
});
