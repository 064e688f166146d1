import type { Position } from '@hereabouts/contracts';
import { Button } from '@hereabouts/design';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { askToNotify } from '../../core/services/askToNotify';
import { useServices } from '../../core/services/services';
import { useFreshPosition } from '../../location/freshPosition';
import { LocationErrorBanner } from '../../location/LocationBanners';
import { beginWatch, isAt, useWatch } from './watch';
import { WatchBanner } from './WatchBanner';

interface WatchOfferProps {
  /** Where I am, if the screen knows. */
  position?: Position;
}

/** Offers to watch the spot where I am, or says that it is being watched. */
export function WatchOffer({ position }: WatchOfferProps): ReactElement {
  const { t } = useTranslation('watch');
  const services = useServices();
  const freshPosition = useFreshPosition();
  const watch = useWatch();
  const begin = useMutation({
    async mutationFn() {
      const spot = position ?? (await freshPosition());
      await beginWatch(services, spot);
      return spot;
    },
    onSuccess: () => askToNotify(services),
    meta: { inlineError: true },
  });

  const here = position ?? begin.data;
  if (watch && isAt(watch, here)) return <WatchBanner explained watch={watch} position={here} />;
  return (
    <>
      <LocationErrorBanner error={begin.error} />
      <Button
        variant="ghost"
        size="small"
        icon="bell-outline"
        label={t('offer')}
        loading={begin.isPending}
        onPress={() => begin.mutate()}
      />
    </>
  );
}
