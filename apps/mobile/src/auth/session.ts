import {
  authEndpoints,
  limits,
  meEndpoints,
  SECOND_MS,
  truncate,
  type EndpointInput,
} from '@hereabouts/contracts';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';
import { v4 as uuid } from 'uuid';
import { ApiError } from '../api/ApiError';
import { useServices } from '../core/services/services';
import { retire } from '../native/mapping/retire';
import type { SentCode } from '../routes/auth';

const SIGN_OUT_TIMEOUT_MS = 4 * SECOND_MS;

/** Being told to wait is no failure: Code entry counts the wait down. */
export function useRequestCode(): UseMutationResult<SentCode, Error, string> {
  const { api } = useServices();
  return useMutation({
    meta: { inlineError: true },
    async mutationFn(phone: string) {
      try {
        const { resendAt } = await api.call(authEndpoints.requestCode, { body: { phone } });
        return { phone, resendAt: Date.parse(resendAt), lockedUntil: 0 };
      } catch (error) {
        if (error instanceof ApiError && error.retryAt) {
          const waiting = { phone, resendAt: error.retryAt };
          if (error.code === 'code_too_soon') return { ...waiting, lockedUntil: 0 };
          if (error.code === 'code_locked') return { ...waiting, lockedUntil: error.retryAt };
        }
        throw error;
      }
    },
  });
}

type Attempt = Pick<
  EndpointInput<typeof authEndpoints.verify>['body'],
  'code' | 'answer' | 'startAfresh'
>;

export function useVerifyCode(phone: string): UseMutationResult<void, Error, Attempt> {
  const { api, device, session } = useServices();
  // With it, a right code whose answer was lost can be tried again.
  const [clientId] = useState(() => uuid());
  return useMutation({
    meta: { inlineError: true },
    async mutationFn(attempt: Attempt) {
      const deviceName = truncate(device.model, limits.account.deviceNameLength);
      const body = { ...attempt, phone, clientId, deviceName };
      const { token } = await api.call(authEndpoints.verify, { body });
      await session.begin(token);
    },
  });
}

export function useSignOut(): UseMutationResult<void, Error, void> {
  const { api, device, session } = useServices();
  return useMutation({
    async mutationFn() {
      // It must work offline too: the phone is wiped either way, and the server is told later.
      await api
        .call(authEndpoints.signOut, {}, { timeoutMs: SIGN_OUT_TIMEOUT_MS })
        .catch(() => retire(device.keychain, session.token.getState()))
        .finally(session.end);
    },
  });
}

export function useDeleteAccount(): UseMutationResult<void, Error, void> {
  const { api, session } = useServices();
  return useMutation({
    meta: { inlineError: true },
    async mutationFn() {
      await api.call(meEndpoints.remove);
      await session.end('accountDeleted');
    },
  });
}
