import { isAiOn } from '@hereabouts/contracts';
import { ListRow, SwitchRow } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe, useUpdateMe } from '../auth/me';
import { AI_ACTIONS, useServerHasAi } from './switches';

export function AiSettingsRows(): ReactElement | null {
  const { t } = useTranslation('ai');
  const navigation = useNavigation();
  const me = useMe();
  const updateMe = useUpdateMe();
  if (!useServerHasAi()) return null;

  const on = AI_ACTIONS.filter(action => isAiOn(me, action)).length;
  return (
    <>
      <SwitchRow
        icon="creation"
        title={t('settings.master')}
        value={me.aiEnabled}
        onValueChange={aiEnabled => updateMe.mutate({ aiEnabled })}
      />
      {me.aiEnabled && (
        <ListRow
          chevron
          icon="tune-variant"
          title={t('settings.title')}
          value={t('settings.onCount', { on, all: AI_ACTIONS.length })}
          onPress={() => navigation.navigate('AiSettings')}
        />
      )}
    </>
  );
}
