import { limits } from '@hereabouts/contracts';
import {
  Button,
  FieldLabel,
  Header,
  pinnedTextScale,
  Screen,
  spacing,
  Text,
  TextField,
  type TextFieldRef,
} from '@hereabouts/design';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useUpdateMe } from '../auth/me';
import { ErrorBanner } from '../core/ui/ErrorBanner';
import { useRequiredLine } from '../core/ui/useRequiredLine';
import { CommunityRules } from '../settings/CommunityRules';
import { PhotoPicker } from '../settings/PhotoPicker';
import { SignOutDialog } from '../settings/SignOutDialog';
import { VisibilityChoice } from '../settings/VisibilityChoice';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation(['settings', 'auth']);
  const name = useRequiredLine('', limits.profile.nameLength, t('profile.nameMissing'));
  const nameField = useRef<TextFieldRef>(null);
  const [leaving, setLeaving] = useState(false);
  const update = useUpdateMe({ meta: { inlineError: true } });

  function finish(): void {
    if (name.validate()) update.mutate({ displayName: name.cleaned });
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
      footer={
        <>
          <ErrorBanner error={update.error} />
          <Text variant="meta" tone="muted" align="center" maxFontSizeMultiplier={pinnedTextScale}>
            {t('auth:setup.agreement')}
          </Text>
          <Button label={t('auth:setup.finish')} loading={update.isPending} onPress={finish} />
        </>
      }
    >
      <PhotoPicker compact name={name.cleaned} />
      <TextField
        {...name.field}
        ref={nameField}
        label={t('profile.nameLabel')}
        hint={t('profile.nameHint')}
        autoComplete="name"
        autoCapitalize="words"
      />
      <VisibilityChoice name={name.cleaned} label={t('visibility.label')} />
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
