import { limits } from '@hereabouts/contracts';
import { showToast } from '../../core/feedback/toast';
import { useServices } from '../../core/services/services';
import { t } from '../../i18n';
import { useChat } from '../ChatContext';

export type PhotoSource = 'library' | 'camera';

/** Lets the member choose or take photos, and adds them to a conversation's draft. */
export function useAttachPhotos(conversationId: string): (source: PhotoSource) => void {
  const { images } = useServices().device;
  const { drafts, photos } = useChat();
  const most = limits.photo.pickedAtOnce;

  async function attach(source: PhotoSource): Promise<void> {
    const room = most - (drafts.get(conversationId).photos?.length ?? 0);
    if (room <= 0) return showToast(t('photos:tooMany', { most }), 'info');
    const chosen = await (source === 'camera' ? images.takeToSend() : images.pickToSend(room));
    if (chosen === 'denied') return showToast(t('photos:cameraOff'), 'info');
    for (const picked of chosen) {
      const photo = await photos.keep(picked);
      const draft = drafts.get(conversationId);
      drafts.set(conversationId, { ...draft, photos: [...(draft.photos ?? []), photo] });
    }
  }

  return source => void attach(source).catch(() => showToast(t('photos:notAttached'), 'error'));
}
