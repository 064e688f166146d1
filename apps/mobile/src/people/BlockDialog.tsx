import { onDemand } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmRequest } from '../core/ui/ConfirmRequest';
import { useBlock, type BlockTarget } from './blocks';

interface BlockDialogProps {
  /** Null keeps the dialog closed. */
  target: BlockTarget | null;
  name: string;
  /** It is made in a chat that a block ends. */
  endsChat?: boolean;
  onClose: () => void;
  onBlocked?: () => void;
}

export const BlockDialog = onDemand(MountedBlockDialog, props => props.target);

function MountedBlockDialog({
  target,
  name,
  endsChat,
  onClose,
  onBlocked,
}: BlockDialogProps): ReactElement {
  const { t } = useTranslation('people');
  const block = useBlock();
  const body = target && 'personaId' in target ? 'block.personaBody' : 'block.body';
  return (
    <ConfirmRequest
      subject={target}
      title={t('block.title', { name })}
      body={t(endsChat ? 'block.endsChatBody' : body)}
      confirmLabel={t('block.action')}
      request={whom => block(whom).then(onBlocked)}
      onClose={onClose}
    />
  );
}
