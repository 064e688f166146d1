import { Dialog } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../core/errorText';
import { useBlock, type BlockTarget } from './blocks';

interface BlockDialogProps {
  /** Null keeps the dialog closed. */
  target: BlockTarget | null;
  name: string;
  onClose: () => void;
  onBlocked?: () => void;
}

export function BlockDialog({ target, name, onClose, onBlocked }: BlockDialogProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const block = useBlock();

  function close(): void {
    block.reset();
    onClose();
  }

  function onSuccess(): void {
    close();
    onBlocked?.();
  }

  return (
    <Dialog
      visible={target !== null}
      destructive
      title={t('block.title', { name })}
      body={t(target && 'personaId' in target ? 'block.personaBody' : 'block.body')}
      confirmLabel={t('block.action')}
      cancelLabel={t('common:cancel')}
      busy={block.isPending}
      error={block.error ? errorText(block.error) : undefined}
      onConfirm={() => target && block.mutate(target, { onSuccess })}
      onCancel={close}
    />
  );
}
