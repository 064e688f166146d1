import { limits } from '@hereabouts/contracts';
import { Button, ListRow, Screen, Section, TextField } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../auth/countries';
import { useMe, useUpdateMe } from '../auth/me';
import { DiscardGuard } from '../core/ui/DiscardGuard';
import { ErrorBanner } from '../core/ui/ErrorBanner';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import { useRequiredLine } from '../core/ui/useRequiredLine';
import type { ScreenProps } from '../routes';
import { PhotoPicker } from '../settings/PhotoPicker';

export function EditProfileScreen({ navigation }: ScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const me = useMe();
  const name = useRequiredLine(
    me.displayName ?? '',
    limits.profile.nameLength,
    t('profile.nameMissing')
  );
  const update = useUpdateMe({ meta: { inlineError: true } });
  const unsaved = name.cleaned !== me.displayName;

  function save(): void {
    const leave = (): void => navigation.popToTop();
    if (!unsaved) leave();
    else if (name.validate()) update.mutate({ displayName: name.cleaned }, { onSuccess: leave });
  }

  return (
    <Screen
      scroll
      header={<ScreenHeader title={t('profile.title')} />}
      footer={
        <>
          <ErrorBanner error={update.error} />
          <Button label={t('common:save')} loading={update.isPending} onPress={save} />
        </>
      }
    >
      <PhotoPicker name={name.cleaned} />
      <TextField
        {...name.field}
        label={t('profile.nameLabel')}
        hint={t('profile.nameHint')}
        autoCapitalize="words"
        onSubmitEditing={save}
      />
      <Section label={t('profile.phoneLabel')} footnote={t('profile.phoneHint')}>
        <ListRow icon="phone-outline" title={formatPhone(me.phone)} />
      </Section>
      <DiscardGuard unsaved={unsaved} />
    </Screen>
  );
}
