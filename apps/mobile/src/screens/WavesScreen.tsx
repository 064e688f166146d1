import { EmptyState, Screen, Section, SkeletonRows } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConnectionBanner } from '../chat/ConnectionBanner';
import { QueryState } from '../core/ui/QueryState';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import { useMeetStatus } from '../meet/queries';
import { StrangerMenu, type Stranger } from '../meet/StrangerMenu';
import { ReceivedWave } from '../meet/waves/ReceivedWave';
import { SentWave } from '../meet/waves/SentWave';
import type { ScreenProps } from '../routes';

export function WavesScreen({ navigation }: ScreenProps<'Waves'>): ReactElement {
  const { t } = useTranslation(['meet', 'common']);
  const status = useMeetStatus();
  const [stranger, setStranger] = useState<Stranger | null>(null);
  const seePeople = {
    label: t('waves.seePeople'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Nearby', params: { segment: 'people' } }),
  };

  return (
    <Screen
      scroll
      header={
        <>
          <ScreenHeader title={t('waves.title')} />
          <ConnectionBanner />
        </>
      }
    >
      <QueryState
        query={status}
        skeleton={<SkeletonRows variant="card" count={2} label={t('common:loading')} />}
      >
        {({ card, received, sent }) => (
          <>
            {received.map(wave => (
              <ReceivedWave
                key={wave.id}
                wave={wave}
                liked={card?.interests}
                onAccepted={conversationId =>
                  navigation.replace('Conversation', { conversationId })
                }
                onMenu={setStranger}
              />
            ))}
            {sent.length > 0 && (
              <Section label={t('waves.sent')} footnote={t('waves.sentNote')}>
                {sent.map(wave => (
                  <SentWave key={wave.id} wave={wave} />
                ))}
              </Section>
            )}
            {received.length + sent.length === 0 && (
              <EmptyState
                icon="hand-wave-outline"
                title={t('waves.emptyTitle')}
                body={t('waves.emptyBody')}
                action={seePeople}
              />
            )}
          </>
        )}
      </QueryState>
      <StrangerMenu stranger={stranger} onClose={() => setStranger(null)} />
    </Screen>
  );
}
