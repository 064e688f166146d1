import { limits, type Conversation } from '@hereabouts/contracts';
import { Button, Sheet, TextField } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorBanner } from '../core/ErrorBanner';
import { useRequiredLine } from '../core/useRequiredLine';
import { useRenameGroup } from './requests';

interface RenameSheetProps {
  group: Conversation;
  visible: boolean;
  onClose: () => void;
}

export function RenameSheet({ group, visible, onClose }: RenameSheetProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const title = useRequiredLine(
    group.title ?? '',
    limits.group.titleLength,
    t('group.nameMissing')
  );
  const rename = useRenameGroup(group.id);

  function save(): void {
    if (title.cleaned === group.title) onClose();
    else if (title.validate()) rename.mutate(title.cleaned, { onSuccess: onClose });
  }

  return (
    <Sheet
      visible={visible}
      title={t('group.rename')}
      closeLabel={t('common:close')}
      onClose={onClose}
      onClosed={rename.reset}
      footer={<Button label={t('common:save')} loading={rename.isPending} onPress={save} />}
    >
      <TextField {...title.field} autoFocus label={t('group.nameLabel')} onSubmitEditing={save} />
      <ErrorBanner error={rename.error} />
    </Sheet>
  );
}
