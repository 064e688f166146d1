import { isAiOn } from '@hereabouts/contracts';
import { ListRow } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../auth/me';
import { AI_ACTIONS, useServerHasAi } from './switches';

export function AiSettingsRow(): ReactElement | null {
  const { t } = useTranslation(['ai', 'common']);
  const navigation = useNavigation();
  const me = useMe();
  if (!useServerHasAi()) return null;

  const on = AI_ACTIONS.filter(action => isAiOn(me, action)).length;
  return (
    <ListRow
      chevron
      icon="creation"
      title={t('settings.title')}
      value={on > 0 ? t('settings.onCount', { on, all: AI_ACTIONS.length }) : t('common:off')}
      onPress={() => navigation.navigate('AiSettings')}
    />
  );
}
