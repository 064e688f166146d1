import { Dialog, EmptyState, Screen } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { t } from '../../i18n';
import type { Device } from '../../native/device';
import { wipePhone } from './wipePhone';

interface StartFailedProps {
  device: Device;
  onRetry: () => void;
}

/** For a keychain that is locked or has lost the session. Only the member may give their data up. */
export function StartFailed({ device, onRetry }: StartFailedProps): ReactElement {
  const [wipe, setWipe] = useState<'asking' | 'running' | 'failed'>();

  function startOver(): void {
    setWipe('running');
    wipePhone(device).then(onRetry, () => setWipe('failed'));
  }

  return (
    <Screen>
      <EmptyState
        icon="lock-alert-outline"
        tone="warning"
        title={t('startFailed.title')}
        body={t('startFailed.body')}
        action={{ label: t('tryAgain'), onPress: onRetry }}
        secondaryAction={{ label: t('startFailed.startOver'), onPress: () => setWipe('asking') }}
      />
      <Dialog
        destructive
        visible={wipe !== undefined}
        title={t('startFailed.confirmTitle')}
        body={t('settings:signOut.body')}
        confirmLabel={t('startFailed.confirm')}
        cancelLabel={t('cancel')}
        busy={wipe === 'running'}
        error={wipe === 'failed' ? t('somethingWentWrong') : undefined}
        onConfirm={startOver}
        onCancel={() => setWipe(undefined)}
      />
    </Screen>
  );
}
