import type { Pulse } from '@hereabouts/contracts';
import { Banner, Button, Card, ListRow, spacing } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useChatState } from '../../chat/hooks';
import { EndPulseDialog } from '../EndPulseDialog';
import { CountdownRing } from '../life/LifeRing';
import { useLife } from '../life/useLife';

interface OwnPulsesProps {
  pulses: Pulse[];
  atLimit: boolean;
}

/** My active pulses: all at the limit, and else those that I left and so cannot end from inside. */
export function OwnPulses({ pulses, atLimit }: OwnPulsesProps): ReactElement | null {
  const { t } = useTranslation('pulses');
  const [ending, setEnding] = useState<Pulse | null>(null);
  const joined = useChatState(state => state.conversations);
  const shown = pulses.filter(({ id }) => atLimit || !joined[id]);
  if (shown.length === 0) return null;
  return (
    <>
      {atLimit ? (
        <Banner
          role="status"
          tone="warning"
          icon="alert-outline"
          title={t('composer.limitTitle', { count: pulses.length })}
          subtitle={t('composer.limitBody')}
        />
      ) : (
        <Banner
          tone="muted"
          icon="exit-to-app"
          title={t('composer.left', { count: shown.length })}
        />
      )}
      <Card padding="none" style={styles.list}>
        {shown.map(pulse => (
          <OwnPulse key={pulse.id} pulse={pulse} onEnd={() => setEnding(pulse)} />
        ))}
      </Card>
      <EndPulseDialog pulse={ending} onClose={() => setEnding(null)} />
    </>
  );
}

interface OwnPulseProps {
  pulse: Pulse;
  onEnd: () => void;
}

function OwnPulse({ pulse, onEnd }: OwnPulseProps): ReactElement {
  const { t } = useTranslation('pulses');
  return (
    <ListRow
      strong
      title={pulse.title}
      subtitle={t('people', { count: pulse.participantCount })}
      leading={<CountdownRing life={useLife(pulse)} />}
      trailing={
        <Button
          size="small"
          variant="secondary"
          label={t('composer.endOne')}
          aria-label={t('composer.endNamed', { title: pulse.title })}
          onPress={onEnd}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { paddingVertical: spacing.sm },
});
