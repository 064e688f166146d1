import { IconButton } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { isClosed } from '../../chat/conversationFacts';
import type { MessageActionProps } from '../../chat/extension';
import { MenuItem } from '../../chat/MenuItem';
import { useAiOffered } from '../switches';
import { useDraftsControls } from './DraftsProvider';

export function DraftsButton(): ReactElement | null {
  const { t } = useTranslation('ai');
  const { open } = useDraftsControls();
  if (!useAiOffered('draft')) return null;
  return <IconButton icon="creation" tone="accent" label={t('drafts.suggest')} onPress={open} />;
}

export function DraftsMenuItem({ conversation, message }: MessageActionProps): ReactElement | null {
  const { t } = useTranslation('ai');
  const { open } = useDraftsControls();
  const answerable = message.type === 'text' && !message.mine && !message.deleted;
  if (!useAiOffered('draft') || !answerable || isClosed(conversation)) return null;
  return <MenuItem icon="creation" label={t('drafts.suggest')} onPress={() => open(message.seq)} />;
}
