import { MINUTE_MS, type SuspensionNotice } from '@hereabouts/contracts';
import { EmptyState, FieldLabel, Header, Screen, Text } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useNow } from '../core/services/hooks';
import { useServices } from '../core/services/services';
import { formatDayAndTime } from '../core/text/time';
import { OperatorContact } from '../core/ui/OperatorContact';
import { LegalLinks } from '../settings/LegalLinks';

export function SuspendedScreen({ reason, endsAt, reference }: SuspensionNotice): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { session } = useServices();
  const now = useNow(MINUTE_MS);
  const close = (): void => session.suspension.setState(null);

  if (endsAt && Date.parse(endsAt) <= now) {
    return (
      <Screen>
        <EmptyState
          icon="account-check-outline"
          title={t('suspended.over')}
          action={{ label: t('suspended.signIn'), onPress: close }}
        />
      </Screen>
    );
  }
  const term = endsAt
    ? t('suspended.until', { time: formatDayAndTime(endsAt, now) })
    : t('suspended.forGood');
  return (
    <Screen
      scroll
      header={
        <Header title="" back={{ icon: 'close', label: t('common:close'), onPress: close }} />
      }
    >
      <EmptyState
        compact
        tone="danger"
        icon="account-lock-outline"
        title={t('suspended.title')}
        body={`${t(`suspended.reasons.${reason ?? 'other'}`)} ${term}`}
      />
      <FieldLabel label={t('suspended.appealTitle')} />
      <Text selectable variant="secondary" tone="muted">
        {t('suspended.appeal', { reference })}
      </Text>
      <OperatorContact />
      <LegalLinks />
    </Screen>
  );
}
