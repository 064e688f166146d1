import { Dialog } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignOut } from '../auth/session';

interface SignOutDialogProps {
  visible: boolean;
  onCancel: () => void;
}

export function SignOutDialog(props: SignOutDialogProps): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const signOut = useSignOut();
  return (
    <Dialog
      {...props}
      destructive
      title={t('signOut.title')}
      body={t('signOut.body')}
      confirmLabel={t('signOut.action')}
      cancelLabel={t('common:cancel')}
      busy={signOut.isPending}
      onConfirm={() => signOut.mutate()}
    />
  );
}
