import { Button, ChoiceRow, Section } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../core/ui/ErrorBanner';
import { Points } from '../settings/Points';
import { useSetWaves } from './queries';

interface IntroProps {
  /** How others will see me: by a card of this visibility, or as I am in a pulse. */
  seenAs: 'alias' | 'named' | 'pulse';
  onDone?: () => void;
}

/** Says what others will see, and asks once about being an adult. It switches waves on. */
export function Intro({ seenAs, onDone }: IntroProps): ReactElement {
  const { t } = useTranslation('meet');
  const [adult, setAdult] = useState(false);
  const complete = useSetWaves({ meta: { inlineError: true }, onDone });
  return (
    <>
      <Points
        points={[
          {
            icon: 'card-account-details-outline',
            title: t('intro.seen.title'),
            body: t(`intro.seen.${seenAs}`),
          },
          {
            icon: 'map-marker-off-outline',
            title: t('intro.place.title'),
            body: t('intro.place.body'),
          },
          {
            icon: 'hand-wave-outline',
            title: t('intro.consent.title'),
            body: t('intro.consent.body'),
          },
        ]}
      />
      <Section>
        <ChoiceRow
          role="checkbox"
          title={t('intro.adult')}
          selected={adult}
          onPress={() => setAdult(!adult)}
        />
      </Section>
      <ErrorBanner error={complete.error} />
      <Button
        label={t('intro.continue')}
        disabled={!adult}
        loading={complete.isPending}
        onPress={() => complete.mutate({ wavesOn: true, adult })}
      />
    </>
  );
}
