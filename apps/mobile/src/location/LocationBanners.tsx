import { limits } from '@hereabouts/contracts';
import { Banner, Button } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../core/ui/ErrorBanner';
import { useOpenSettings } from '../core/services/useOpenSettings';
import { LocationError } from './freshPosition';
import type { LocationState } from './useLocation';

/** From further off than this, even a pulse that I stand in the middle of may be missed. */
const ROUGH_ABOVE_M = Math.min(...limits.pulse.radiiM);

function SettingsButton(): ReactElement {
  const { t } = useTranslation(['pulses', 'common']);
  const openSettings = useOpenSettings();
  return (
    <Button
      size="small"
      variant="secondary"
      label={t('location.settings')}
      aria-label={t('common:openSettings')}
      onPress={openSettings}
    />
  );
}

interface LocationErrorBannerProps {
  error: unknown;
}

/** Why an action that needs a position failed, whether the phone or the server refused. */
export function LocationErrorBanner({ error }: LocationErrorBannerProps): ReactElement {
  const { t } = useTranslation('pulses');
  if (!(error instanceof LocationError)) return <ErrorBanner error={error} />;
  const denied = error.kind === 'denied';
  return (
    <Banner
      role="alert"
      tone="danger"
      icon="map-marker-off-outline"
      title={t(`location.${error.kind}.title`)}
      subtitle={denied ? undefined : t(`location.${error.kind}.body`)}
      trailing={denied && <SettingsButton />}
    />
  );
}

interface PrecisionHintProps {
  state: LocationState;
}

export function PrecisionHint({ state }: PrecisionHintProps): ReactElement | null {
  const { t } = useTranslation('pulses');
  if (state.kind !== 'fix') return null;
  if (!state.approximate && state.accuracyM <= ROUGH_ABOVE_M) return null;
  return (
    <Banner
      role="status"
      tone="warning"
      title={t('location.approximate.title')}
      subtitle={t(
        state.approximate ? 'location.approximate.body' : 'location.approximate.weakSignal'
      )}
      trailing={state.approximate && <SettingsButton />}
    />
  );
}
