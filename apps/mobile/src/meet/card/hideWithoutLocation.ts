import { meetEndpoints, type MeetStatus } from '@hereabouts/contracts';
import { together, type Unsubscribe } from '../../api/signal';
import { showToast } from '../../core/feedback/toast';
import { onAnswersChanged } from '../../core/queries/queryClient';
import type { Services } from '../../core/services/services';
import { t } from '../../i18n';
import { isLocationDenied, locationKey } from '../../location/useLocation';
import { meetKeys, patchStatus } from '../queries';

/** Whoever takes the permission away no longer wants to be found nearby. */
export function hideWithoutLocation(services: Services): Unsubscribe {
  const { api, foreground, queryClient } = services;
  const isOpen = (): boolean =>
    Boolean(queryClient.getQueryData<MeetStatus>(meetKeys.status)?.card);

  async function hideIfDenied(): Promise<void> {
    if (!isOpen() || !(await isLocationDenied(services))) return;
    await api.call(meetEndpoints.hide);
    patchStatus(queryClient, () => ({ card: null }));
    showToast(t('meet:open.hiddenWithoutLocation'), 'info');
  }
  // After a failure the card still shows as open, and the next status brings another try.
  const check = (): void => void hideIfDenied().catch(() => undefined);

  return together([
    foreground.subscribe(check),
    onAnswersChanged(queryClient, { queryKey: meetKeys.status }, check),
    onAnswersChanged(queryClient, { queryKey: locationKey }, check),
  ]);
}
