import { Dialog } from '@hereabouts/design';
import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

const WAYS_BACK = ['GO_BACK', 'POP'];

interface DiscardGuardProps {
  unsaved: boolean;
}

/** Asks before going back from a form that is `unsaved`. `replace` and `popTo` leave freely. */
export function DiscardGuard({ unsaved }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [held, setHeld] = useState<NavigationAction>();

  usePreventRemove(unsaved, ({ data: { action } }) => {
    if (WAYS_BACK.includes(action.type)) setHeld(action);
    else navigation.dispatch(action);
  });

  return (
    <Dialog
      visible={held !== undefined}
      destructive
      title={t('discard.title')}
      body={t('discard.body')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={() => held && navigation.dispatch(held)}
      onCancel={() => setHeld(undefined)}
    />
  );
}
