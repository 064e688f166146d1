import {
  FieldLabel,
  Header,
  Screen,
  spacing,
  TextField,
  type TextFieldRef,
} from '@hereabouts/design';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Agreement } from '../settings/Agreement';
import { CommunityRules } from '../settings/CommunityRules';
import { PhotoPicker } from '../settings/PhotoPicker';
import { useProfileForm } from '../settings/useProfileForm';
import { SignOutDialog } from '../settings/SignOutDialog';
import { VisibilityChoice } from '../settings/VisibilityChoice';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const form = useProfileForm();
  const nameField = useRef<TextFieldRef>(null);
  const [leaving, setLeaving] = useState(false);

  function finish(): void {
    if (form.name.validate()) form.save();
    else nameField.current?.focus();
  }

  return (
    <Screen
      scroll
      header={
        <Header
          title={t('auth:setup.title')}
          back={{ icon: 'close', label: t('signOut.action'), onPress: () => setLeaving(true) }}
        />
      }
      footer={<Agreement error={form.error} saving={form.saving} onAgree={finish} />}
    >
      <PhotoPicker compact form={form} />
      <TextField
        {...form.name.field}
        ref={nameField}
        label={t('profile.nameLabel')}
        hint={t('profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <VisibilityChoice name={form.name.cleaned} label={t('visibility.label')} />
      <View style={styles.rules}>
        <FieldLabel label={t('rules.title')} />
        <CommunityRules brief />
      </View>
      <SignOutDialog visible={leaving} onCancel={() => setLeaving(false)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  rules: { gap: spacing.sm },
});
