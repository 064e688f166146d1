import { limits } from '@hereabouts/contracts';
import { Button, Sheet, TextField } from '@hereabouts/design';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRequiredLine } from '../core/ui/useRequiredLine';

interface GroupNameSheetProps {
  visible: boolean;
  title: string;
  currentName?: string;
  submitLabel: string;
  busy: boolean;
  failure: ReactNode;
  onSubmit: (name: string) => void;
  onClose: () => void;
  onClosed?: () => void;
}

export function GroupNameSheet({
  currentName = '',
  submitLabel,
  busy,
  failure,
  onSubmit,
  ...sheet
}: GroupNameSheetProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const name = useRequiredLine(currentName, limits.group.titleLength, t('group.nameMissing'));

  function submit(): void {
    if (!busy && name.validate()) onSubmit(name.cleaned);
  }

  return (
    <Sheet
      {...sheet}
      closeLabel={t('common:close')}
      footer={<Button label={submitLabel} loading={busy} onPress={submit} />}
    >
      <TextField {...name.field} autoFocus label={t('group.nameLabel')} onSubmitEditing={submit} />
      {failure}
    </Sheet>
  );
}
