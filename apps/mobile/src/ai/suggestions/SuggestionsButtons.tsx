import { IconButton } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isClosed } from '../../chat/conversationFacts';
import type { MessageActionProps } from '../../chat/extension';
import { MenuItem } from '../../chat/MenuItem';
import { useAiOffered } from '../switches';
import { useSuggestionsControls } from './SuggestionsProvider';

export function SuggestionsButton(): ReactElement | null {
  const { t } = useTranslation('ai');
  const { open } = useSuggestionsControls();
  if (!useAiOffered('draft')) return null;
  return (
    <IconButton icon="creation" tone="accent" label={t('suggestions.suggest')} onPress={open} />
  );
}

export function SuggestionsMenuItem({
  conversation,
  message,
}: MessageActionProps): ReactElement | null {
  const { t } = useTranslation('ai');
  const { open } = useSuggestionsControls();
  const answerable = message.type === 'text' && !message.mine && !message.deleted;
  if (!useAiOffered('draft') || !answerable || isClosed(conversation)) return null;
  return (
    <MenuItem icon="creation" label={t('suggestions.suggest')} onPress={() => open(message.seq)} />
  );
}
