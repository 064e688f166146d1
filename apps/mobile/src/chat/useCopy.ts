import { useServices } from '../core/services/services';
import { showToast } from '../core/feedback/toast';
import { t } from '../i18n';

export function useCopy(): (text: string) => void {
  const { device } = useServices();
  return text => {
    device.clipboard.copy(text);
    showToast(t('chat:copied'));
  };
}
