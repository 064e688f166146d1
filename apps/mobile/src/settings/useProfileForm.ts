import { limits, meEndpoints, MINUTE_MS, type Me } from '@hereabouts/contracts';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Api } from '../api/client';
import { useMe, useMeChange, useUpdateMe } from '../auth/me';
import { useRequiredLine } from '../core/ui/useRequiredLine';
import type { ImageOutcome } from '../native/device';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;
const INLINE = { meta: { inlineError: true } };

type PhotoChange = Extract<ImageOutcome, { kind: 'picked' }> | { kind: 'removed' };

export interface ProfileForm {
  name: ReturnType<typeof useRequiredLine>;
  /** Null while the photo stays as it is. */
  photo: PhotoChange | null;
  changePhoto: (photo: PhotoChange | null) => void;
  unsaved: boolean;
  /** For a form whose name has been validated. */
  save: (onSaved?: () => void) => void;
  saving: boolean;
  error: Error | null;
}

function sendPhoto(api: Api, photo: PhotoChange): Promise<Me> {
  if (photo.kind === 'removed') return api.call(meEndpoints.removeAvatar);
  const body = { base64: photo.base64 };
  return api.call(meEndpoints.setAvatar, { body }, { timeoutMs: UPLOAD_TIMEOUT_MS });
}

/** My name and photo. Neither reaches the server before `save`. */
export function useProfileForm(): ProfileForm {
  const { t } = useTranslation('settings');
  const { displayName } = useMe();
  const name = useRequiredLine(
    displayName ?? '',
    limits.profile.nameLength,
    t('profile.nameMissing')
  );
  const [photo, setPhoto] = useState<PhotoChange | null>(null);
  const photoRequest = useMeChange(sendPhoto, INLINE);
  const nameRequest = useUpdateMe(INLINE);
  const renamed = name.cleaned !== displayName;

  function saveName(onSaved?: () => void): void {
    if (renamed) nameRequest.mutate({ displayName: name.cleaned }, { onSuccess: onSaved });
    else onSaved?.();
  }

  return {
    name,
    photo,
    changePhoto(next) {
      setPhoto(next);
      photoRequest.reset();
    },
    unsaved: renamed || photo !== null,
    save(onSaved) {
      if (!photo) return saveName(onSaved);
      // The name goes last, because having one ends sign-up.
      photoRequest.mutate(photo, {
        onSuccess() {
          setPhoto(null);
          saveName(onSaved);
        },
      });
    },
    saving: photoRequest.isPending || nameRequest.isPending,
    error: photoRequest.error ?? nameRequest.error,
  };
}
