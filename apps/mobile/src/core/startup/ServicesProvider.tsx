import { Screen } from '@hereabouts/design';
import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { t } from '../../i18n';
import { showToast } from '../feedback/toast';
import { ServicesContext } from '../services/services';
import type { Runtime } from './runtime';
import { StartFailed } from './StartFailed';

interface ServicesProviderProps {
  runtime: Runtime;
  children: ReactNode;
}

/** When a session ends, everything inside is unmounted and starts afresh on new services. */
export function ServicesProvider({ runtime, children }: ServicesProviderProps): ReactElement {
  const state = useStore(runtime.state);

  useEffect(() => {
    if (state.phase === 'running' && state.lastEndReason) showToast(t(state.lastEndReason), 'info');
  }, [state]);

  if (state.phase === 'failed')
    return <StartFailed device={runtime.device} onRetry={runtime.retry} />;
  if (state.phase !== 'running') return <Screen />;
  return (
    <ServicesContext value={state.services}>
      <QueryClientProvider client={state.services.queryClient}>{children}</QueryClientProvider>
    </ServicesContext>
  );
}
