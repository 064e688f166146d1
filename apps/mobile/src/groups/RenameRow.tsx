import type { Conversation } from '@hereabouts/contracts';
import { ListRow } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { conversationTitle } from '../chat/conversationFacts';
import { ErrorBanner } from '../core/ui/ErrorBanner';
import { GroupNameSheet } from './GroupNameSheet';
import { useRenameGroup } from './requests';

interface RenameRowProps {
  group: Conversation;
}

export function RenameRow({ group }: RenameRowProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const [open, setOpen] = useState(false);
  // As the sheet's key, it makes each opening start from the group's name.
  const [openings, setOpenings] = useState(0);
  const rename = useRenameGroup(group.id);

  function show(): void {
    setOpenings(openings + 1);
    setOpen(true);
  }

  function close(): void {
    setOpen(false);
    rename.reset();
  }

  function save(name: string): void {
    if (name === group.title) close();
    else rename.mutate(name, { onSuccess: close });
  }

  return (
    <>
      <ListRow chevron icon="pencil-outline" title={t('group.rename')} onPress={show} />
      <GroupNameSheet
        key={openings}
        visible={open}
        title={t('group.rename')}
        currentName={conversationTitle(group)}
        submitLabel={t('common:save')}
        busy={rename.isPending}
        failure={<ErrorBanner error={rename.error} />}
        onSubmit={save}
        onClose={close}
      />
    </>
  );
}
