import { Button, Dialog, Screen, Text } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../auth/countries';
import { useMe } from '../auth/me';
import { useDeleteAccount } from '../auth/session';
import { errorText } from '../core/feedback/errorText';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import { Points } from '../settings/Points';

const CONSEQUENCES = [
  ['profile', 'account-remove-outline'],
  ['pulses', 'access-point-off'],
  ['messages', 'message-text-outline'],
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const phone = formatPhone(useMe().phone);
  const [confirming, setConfirming] = useState(false);
  const deletion = useDeleteAccount();

  return (
    <Screen
      scroll
      header={<ScreenHeader title={t('deletion.title')} />}
      footer={
        <Button variant="danger" label={t('deletion.action')} onPress={() => setConfirming(true)} />
      }
    >
      <Points
        tone="danger"
        points={CONSEQUENCES.map(([part, icon]) => ({
          icon,
          ...t(`deletion.${part}`, { returnObjects: true }),
        }))}
      />
      <Text variant="secondary" tone="muted">
        {t('deletion.afterwards')}
      </Text>
      <Dialog
        visible={confirming}
        destructive
        title={t('deletion.confirmTitle')}
        body={t('deletion.confirmBody', { phone })}
        confirmLabel={t('deletion.confirm')}
        cancelLabel={t('common:cancel')}
        busy={deletion.isPending}
        error={deletion.error ? errorText(deletion.error) : undefined}
        onConfirm={() => deletion.mutate()}
        onCancel={() => setConfirming(false)}
        onClosed={deletion.reset}
      />
    </Screen>
  );
}
