import { Banner, Button } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../core/feedback/errorText';
import { useSetWaves } from '../queries';

export function WavesOffBanner(): ReactElement {
  const { t } = useTranslation('meet');
  const { mutate, isPending, error } = useSetWaves({ meta: { inlineError: true } });
  return (
    <Banner
      pinned
      tone="warning"
      icon="hand-wave-outline"
      title={t('waves.off')}
      subtitle={error ? errorText(error) : t('waves.offBody')}
      trailing={
        <Button
          size="small"
          variant="secondary"
          label={t('waves.turnOn')}
          loading={isPending}
          onPress={() => mutate({ wavesOn: true })}
        />
      }
    />
  );
}
