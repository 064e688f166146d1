import type { Profile } from '@hereabouts/contracts';
import { ListRow } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSetContact } from './directory';

interface ContactToggleProps {
  profile: Profile;
}

export function ContactToggle({ profile: { id, isContact } }: ContactToggleProps): ReactElement {
  const { t } = useTranslation('people');
  const setContact = useSetContact(id);
  return (
    <ListRow
      icon={isContact ? 'account-minus-outline' : 'account-plus-outline'}
      title={t(isContact ? 'profile.removeContact' : 'profile.addContact')}
      disabled={setContact.isPending}
      onPress={() => setContact.mutate(!isContact)}
    />
  );
}
