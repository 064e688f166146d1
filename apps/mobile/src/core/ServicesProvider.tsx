import { Screen } from '@hereabouts/design';
import { focusManager, onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { t } from '../i18n';
import type { Device, Unsubscribe } from '../native/device';
import { ServicesContext, type Services } from './services';
import { startServices } from './startServices';
import { showToast } from './toast';

interface ServicesProviderProps {
  device: Device;
  children: ReactNode;
}

function followPhoneState({ device, socket, foreground, ticker }: Services): Unsubscribe {
  const stopWatchingNetwork = device.network.subscribe(online => {
    onlineManager.setOnline(online);
    socket.setOnline(online);
  });
  const appState = AppState.addEventListener('change', state => {
    const inFront = state === 'active';
    foreground.setState(inFront);
    focusManager.setFocused(inFront);
    if (!inFront) return;
    socket.probe();
    ticker.tick();
  });
  return () => {
    stopWatchingNetwork();
    appState.remove();
  };
}

/** When a session ends, everything inside is unmounted and starts afresh on new services. */
export function ServicesProvider({ device, children }: ServicesProviderProps): ReactElement {
  const [services, setServices] = useState<Services>();
  const [signedOut, setSignedOut] = useState(false);
  const [failure, setFailure] = useState<unknown>();

  useEffect(() => {
    if (services) return followPhoneState(services);
    startServices(device, () => {
      setServices(undefined);
      setSignedOut(true);
    }).then(setServices, setFailure);
  }, [device, services]);

  useEffect(() => {
    if (services && signedOut) showToast(t('signedOut'), 'info');
  }, [services, signedOut]);

  if (failure) throw failure;
  if (!services) return <Screen />;
  return (
    <ServicesContext value={services}>
      <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
