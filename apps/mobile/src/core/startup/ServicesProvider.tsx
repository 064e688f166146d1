import { Screen } from '@hereabouts/design';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { t } from '../../i18n';
import type { Device } from '../../native/device';
import { followPhone } from './followPhone';
import { ServicesContext, type Services } from '../services/services';
import { StartFailed } from './StartFailed';
import { startServices } from './startServices';
import { showToast } from '../feedback/toast';

interface ServicesProviderProps {
  device: Device;
  children: ReactNode;
}

/** When a session ends, everything inside is unmounted and starts afresh on new services. */
export function ServicesProvider({ device, children }: ServicesProviderProps): ReactElement {
  const [services, setServices] = useState<Services>();
  const [signedOut, setSignedOut] = useState(false);
  const [failed, setFailed] = useState(false);

  useEffect(() => {
    if (services) return followPhone(services);
    if (failed) return;
    startServices(device, () => {
      setServices(undefined);
      setSignedOut(true);
    }).then(setServices, () => setFailed(true));
  }, [device, services, failed]);

  useEffect(() => {
    if (services && signedOut) showToast(t('signedOut'), 'info');
  }, [services, signedOut]);

  if (failed) return <StartFailed device={device} onRetry={() => setFailed(false)} />;
  if (!services) return <Screen />;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
