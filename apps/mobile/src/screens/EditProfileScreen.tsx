import { Button, ListRow, Screen, Section, TextField } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../auth/countries';
import { useMe } from '../auth/me';
import { DiscardGuard } from '../core/ui/DiscardGuard';
import { ErrorBanner } from '../core/ui/ErrorBanner';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import type { ScreenProps } from '../routes';
import { PhotoPicker } from '../settings/PhotoPicker';
import { useProfileForm } from '../settings/useProfileForm';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const me = useMe();
  const form = useProfileForm();

  function save(): void {
    if (form.name.validate()) form.save(() => navigation.popToTop());
  }

  return (
    <Screen
      scroll
      header={<ScreenHeader title={t('profile.title')} />}
      footer={
        <>
          <ErrorBanner error={form.error} />
          <Button label={t('common:save')} loading={form.saving} onPress={save} />
        </>
      }
    >
      <PhotoPicker form={form} />
      <TextField
        {...form.name.field}
        label={t('profile.nameLabel')}
        hint={t('profile.nameHint')}
        autoCapitalize="words"
        onSubmitEditing={save}
      />
      <Section label={t('profile.phoneLabel')} footnote={t('profile.phoneHint')}>
        <ListRow icon="phone-outline" title={formatPhone(me.phone)} />
      </Section>
      <DiscardGuard unsaved={form.unsaved} />
    </Screen>
  );
}
