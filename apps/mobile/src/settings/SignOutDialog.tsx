import { Dialog } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMe } from '../auth/me';
import { useSignOut } from '../auth/session';

interface SignOutDialogProps {
  visible: boolean;
  onCancel: () => void;
}

export function SignOutDialog(props: SignOutDialogProps): ReactElement {
  const { t } = useTranslation(['settings', 'common', 'account']);
  const signOut = useSignOut();
  const needsNumber = useMe().deleteAt !== undefined;
  return (
    <Dialog
      {...props}
      destructive
      title={t('signOut.title')}
      body={t(needsNumber ? 'account:number.signOutWarning' : 'signOut.body')}
      confirmLabel={t('signOut.action')}
      cancelLabel={t('common:cancel')}
      busy={signOut.isPending}
      onConfirm={() => signOut.mutate()}
    />
  );
}
