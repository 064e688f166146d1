import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SlotProps } from '../chat/extension';
import { MenuItem } from '../chat/MenuItem';

export function PollMenuItem({ conversation }: SlotProps): ReactElement {
  const { t } = useTranslation('polls');
  const navigation = useNavigation();
  return (
    <MenuItem
      icon="poll"
      label={t('poll')}
      onPress={() => navigation.navigate('PollComposer', { conversationId: conversation.id })}
    />
  );
}
