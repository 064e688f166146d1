import { HOUR_MS, limits } from '@hereabouts/contracts';
import { Icon, Ring, Text } from '@hereabouts/design';
import { Duration } from 'luxon';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { describeLife, formatTimeLeftShort } from './lifeWords';
import { isCountingDown, type Life } from './useLife';

const LARGE_SIZE = 104;

interface LifeProps {
  life: Life;
}

interface LifeRingProps extends LifeProps {
  size?: number;
  /** The time left at which the ring is whole. */
  fullMs?: number;
  children?: ReactNode;
}

/** The one ring. An empty one is decoration, for use beside words that say the same. */
export function LifeRing({
  life,
  size,
  fullMs = limits.fading.quietMs,
  children,
}: LifeRingProps): ReactElement {
  return (
    <Ring
      progress={Math.min(life.msLeft / fullMs, 1)}
      tone={life.tone}
      size={size}
      label={children ? describeLife(life) : undefined}
    >
      {children}
    </Ring>
  );
}

export function PulseIcon({ life, size = 20 }: LifeProps & { size?: number }): ReactElement {
  const name = life.stage === 'faded' ? 'access-point-off' : 'access-point';
  return <Icon name={name} size={size} tone={life.tone} />;
}

/** With the time left inside it, for lists. */
export function CountdownRing({ life }: LifeProps): ReactElement {
  return (
    <LifeRing life={life}>
      {isCountingDown(life) ? (
        <Text variant="meta" weight="bold" tone={life.tone} tabular maxFontSizeMultiplier={1.2}>
          {formatTimeLeftShort(life)}
        </Text>
      ) : (
        <PulseIcon life={life} />
      )}
    </LifeRing>
  );
}

export function LargeCountdownRing({ life }: LifeProps): ReactElement {
  const { t } = useTranslation('pulses');
  const inHours = life.msLeft >= HOUR_MS;
  const minutesFormat = life.stage === 'lastMinutes' ? 'm:ss' : 'm';
  return (
    <LifeRing life={life} size={LARGE_SIZE}>
      {isCountingDown(life) ? (
        <>
          <Text variant="title" tone={life.tone} tabular maxFontSizeMultiplier={1.2}>
            {Duration.fromMillis(life.msLeft).toFormat(inHours ? 'h:mm' : minutesFormat)}
          </Text>
          <Text variant="tag" tone="muted" maxFontSizeMultiplier={1.2}>
            {t(inHours ? 'life.unit.hours' : 'life.unit.minutes')}
          </Text>
        </>
      ) : (
        <PulseIcon life={life} size={36} />
      )}
    </LifeRing>
  );
}
