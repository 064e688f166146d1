import { limits } from '@hereabouts/contracts';
import { Avatar, Button, spacing, Text, useAnnouncement } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe } from '../auth/me';
import { useServices } from '../core/services/services';
import { namedPerson, personSeed } from '../people/person';
import type { ProfileForm } from './useProfileForm';

const BYTES_PER_BASE64_CHARACTER = 3 / 4;
const { avatarBytes } = limits.profile;

interface PhotoPickerProps {
  form: ProfileForm;
  /** Puts the buttons beside a smaller photo, on a screen with much else to show. */
  compact?: boolean;
}

/** My photo as it will be once the form is saved, or else the initials of the name being typed. */
export function PhotoPicker({ form, compact = false }: PhotoPickerProps): ReactElement {
  const { t } = useTranslation('settings');
  const { api, device } = useServices();
  const me = useMe();
  const [problem, setProblem] = useState<string>();
  useAnnouncement(problem);

  function shownPhoto(): string | null {
    if (!form.photo) return me.avatarUrl && api.url(me.avatarUrl);
    if (form.photo.kind === 'removed') return null;
    return `data:${form.photo.mimeType};base64,${form.photo.base64}`;
  }
  const uri = shownPhoto();

  async function choose(): Promise<void> {
    setProblem(undefined);
    const photo = await device.images.pick().catch(() => setProblem(t('photo.unreadable')));
    if (photo?.kind !== 'picked') return;
    if (photo.base64.length * BYTES_PER_BASE64_CHARACTER > avatarBytes) {
      return setProblem(t('photo.tooLarge', { megabytes: avatarBytes / 2 ** 20 }));
    }
    form.changePhoto(photo);
  }

  return (
    <View style={[styles.picker, compact && styles.compact]}>
      <Avatar
        seed={personSeed(namedPerson(me))}
        name={form.name.cleaned}
        uri={uri}
        size={compact ? 64 : 88}
      />
      <View style={styles.actions}>
        <Button
          variant="ghost"
          size="small"
          icon="camera-outline"
          label={t(uri ? 'photo.change' : 'photo.add')}
          disabled={form.saving}
          onPress={() => void choose()}
        />
        {uri !== null && (
          <Button
            variant="ghost"
            size="small"
            label={t('photo.remove')}
            disabled={form.saving}
            onPress={() => form.changePhoto(me.avatarUrl ? { kind: 'removed' } : null)}
          />
        )}
      </View>
      {problem !== undefined && (
        <Text role="alert" variant="meta" tone="danger" align="center">
          {problem}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { alignItems: 'center', gap: spacing.xs },
  compact: { flexDirection: 'row', flexWrap: 'wrap' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
