import { limits, SECOND_MS } from '@hereabouts/contracts';
import { Banner, Button, Spinner, Text } from '@hereabouts/design';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, hasErrorCode } from '../api/ApiError';
import { ErrorBanner } from '../core/ui/ErrorBanner';
import { useNow } from '../core/services/hooks';
import { formatCountdown } from '../core/text/time';
import { showToast } from '../core/feedback/toast';
import type { SentCode } from '../routes/auth';
import { CodeInput } from './CodeInput';
import { formatPhone } from './countries';
import { useRequestCode } from './session';

interface CodeFormProps {
  title: string;
  sent: SentCode;
  /** Why the code is being asked for again. */
  earlierFailure?: Error;
  /** Called once all digits are in. The form shows why it rejected. */
  check: (code: string) => Promise<void>;
}

/** Takes a texted code, with the wait for another and the lockout. */
export function CodeForm({ title, sent, earlierFailure, check }: CodeFormProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const [{ phone, resendAt, lockedUntil }, setSent] = useState(sent);
  const now = useNow(SECOND_MS);
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState(earlierFailure);
  const verify = useMutation({ mutationFn: check, meta: { inlineError: true } });
  const request = useRequestCode();
  const locked = now < lockedUntil;
  const complete = code.length === limits.code.digits;

  function onRefused(error: Error): void {
    // After trouble with the connection the code stays, ready to be tried again.
    if (hasErrorCode(error, 'code_wrong', 'code_expired', 'code_locked')) setCode('');
    if (error instanceof ApiError && error.code === 'code_locked' && error.retryAt) {
      setSent({ phone, resendAt, lockedUntil: error.retryAt });
    } else {
      setFailure(error);
    }
  }

  function enter(next: string): void {
    if (verify.isPending) return;
    setCode(next);
    setFailure(undefined);
    if (next.length === limits.code.digits) verify.mutate(next, { onError: onRefused });
  }

  function resend(): void {
    enter('');
    request.mutate(phone, {
      onError: setFailure,
      onSuccess(resent) {
        setSent(resent);
        if (!resent.lockedUntil) showToast(t('code.resent'));
      },
    });
  }

  return (
    <>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text tone="muted">{t('code.sentTo', { phone: formatPhone(phone) })}</Text>
      <CodeInput
        value={code}
        invalid={hasErrorCode(failure, 'code_wrong')}
        locked={locked}
        onChange={enter}
      />
      <ErrorBanner error={failure} />
      {verify.isPending && <Spinner label={t('code.checking')} />}
      {failure && complete && <Button label={t('common:tryAgain')} onPress={() => enter(code)} />}
      {locked && (
        <Banner
          role="status"
          tone="danger"
          icon="lock-clock"
          title={t('code.locked')}
          subtitle={t('code.lockedFor', { countdown: formatCountdown(lockedUntil - now) })}
        />
      )}
      {!locked && lockedUntil > 0 && (
        <Banner role="status" icon="lock-open-outline" title={t('code.unlocked')} />
      )}
      {!locked && now < resendAt && (
        <Text variant="secondary" tone="muted" align="center" tabular>
          {t('code.resendIn', { countdown: formatCountdown(resendAt - now) })}
        </Text>
      )}
      {!locked && now >= resendAt && (
        <Button
          variant="secondary"
          label={t('code.resend')}
          loading={request.isPending}
          onPress={resend}
        />
      )}
    </>
  );
}
