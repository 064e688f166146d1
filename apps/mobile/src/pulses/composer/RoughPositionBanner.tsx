import { limits } from '@hereabouts/contracts';
import { Banner, Button } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDistance } from '../distance';

const { distanceStepM } = limits.pulse;

interface RoughPositionBannerProps {
  accuracyM: number;
  radiusM: number;
  onStartAnyway: () => void;
}

/** Warns that the pulse may land where nobody around me finds it, until a wider radius is chosen. */
export function RoughPositionBanner({
  accuracyM,
  radiusM,
  onStartAnyway,
}: RoughPositionBannerProps): ReactElement | null {
  const { t } = useTranslation('pulses');
  if (accuracyM <= radiusM) return null;
  const distance = formatDistance(Math.ceil(accuracyM / distanceStepM) * distanceStepM);
  return (
    <>
      <Banner
        role="alert"
        tone="warning"
        icon="crosshairs-question"
        title={t('composer.rough.title', { distance })}
        subtitle={t('composer.rough.body', { radius: formatDistance(radiusM) })}
      />
      <Button variant="secondary" label={t('composer.rough.anyway')} onPress={onStartAnyway} />
    </>
  );
}
