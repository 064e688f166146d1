import type { Pulse } from '@hereabouts/contracts';
import { Banner, Button, Card, ListRow, spacing } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { EndPulseDialog } from '../EndPulseDialog';
import { CountdownRing } from '../life/LifeRing';
import { useLife } from '../life/useLife';

interface OwnPulsesProps {
  pulses: Pulse[];
}

/** Shown at the limit: my active pulses, each of which can make room. */
export function OwnPulses({ pulses }: OwnPulsesProps): ReactElement {
  const { t } = useTranslation('pulses');
  const [ending, setEnding] = useState<Pulse | null>(null);
  return (
    <>
      <Banner
        role="status"
        tone="warning"
        icon="alert-outline"
        title={t('composer.limitTitle', { count: pulses.length })}
        subtitle={t('composer.limitBody')}
      />
      <Card padding="none" style={styles.list}>
        {pulses.map(pulse => (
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
