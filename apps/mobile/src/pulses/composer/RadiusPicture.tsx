import type { PulseChoices } from '@hereabouts/contracts';
import { Reach, Text, useRoom } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { formatDistance } from '../distance';

const CORE_SIZES: Record<PulseChoices['radiusM'], number> = {
  100: 58,
  500: 68,
  1000: 86,
  5000: 112,
};

export function RadiusPicture({ radiusM }: Pick<PulseChoices, 'radiusM'>): ReactElement | null {
  if (useRoom().short) return null;
  return (
    <Reach size={150} core={CORE_SIZES[radiusM]}>
      <Text aria-hidden variant="rowTitle" tone="accent" maxFontSizeMultiplier={1}>
        {formatDistance(radiusM)}
      </Text>
    </Reach>
  );
}
