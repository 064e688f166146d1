import { Screen } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { hasErrorCode } from '../api/ApiError';
import { CodeForm } from '../auth/CodeForm';
import { useVerifyCode } from '../auth/session';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import type { ScreenProps } from '../routes';

export function CodeEntryScreen({ route, navigation }: ScreenProps<'CodeEntry'>): ReactElement {
  const { t } = useTranslation('auth');
  const { phone } = route.params;
  const verify = useVerifyCode(phone);

  async function check(code: string): Promise<void> {
    try {
      await verify.mutateAsync({ code });
    } catch (error) {
      if (!hasErrorCode(error, 'account_dormant')) throw error;
      navigation.replace('DormantAccount', { phone, code });
    }
  }

  return (
    <Screen scroll header={<ScreenHeader title="" />}>
      <CodeForm title={t('code.title')} sent={route.params} check={check} />
    </Screen>
  );
}
