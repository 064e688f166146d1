import { limits } from '@hereabouts/contracts';
import { Dialog } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDistance } from '../distance';

const { distanceStepM } = limits.pulse;

interface RoughPositionDialogProps {
  /** Null keeps the dialog closed. */
  accuracyM: number | null;
  radiusM: number;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Asks before starting a pulse that may land where nobody around me finds it. */
export function RoughPositionDialog({
  accuracyM,
  radiusM,
  ...answers
}: RoughPositionDialogProps): ReactElement {
  const { t } = useTranslation(['pulses', 'common']);
  const distance = formatDistance(Math.ceil((accuracyM ?? 0) / distanceStepM) * distanceStepM);
  return (
    <Dialog
      {...answers}
      visible={accuracyM !== null}
      title={t('composer.rough.title', { distance })}
      body={t('composer.rough.body', { radius: formatDistance(radiusM) })}
      confirmLabel={t('composer.rough.anyway')}
      cancelLabel={t('common:discard.cancel')}
    />
  );
}
