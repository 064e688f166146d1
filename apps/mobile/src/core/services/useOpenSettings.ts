import { useServices } from './services';
import { showError } from '../feedback/toast';

/** Opens the app's page in the phone's settings. */
export function useOpenSettings(): () => void {
  const { device } = useServices();
  return () => void device.openSettings().catch(showError);
}
