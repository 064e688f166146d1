import { Button } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useNextStep, type Addressee } from './waving';

interface WaveButtonProps extends Addressee {
  /** For a sheet that holds the button, which must close before another screen opens. */
  onLeave?: () => void;
}

export function WaveButton({ onLeave, ...addressee }: WaveButtonProps): ReactElement {
  const { kind, icon, label, fullLabel, take } = useNextStep(addressee);
  return (
    <Button
      size="small"
      variant={kind === 'waved' || kind === 'talking' ? 'secondary' : 'primary'}
      icon={icon}
      label={label}
      aria-label={fullLabel}
      onPress={() => {
        onLeave?.();
        take();
      }}
    />
  );
}
