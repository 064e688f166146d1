import { limits, meEndpoints, MINUTE_MS } from '@hereabouts/contracts';
import { Button, spacing, Text, useAnnouncement } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useMe, useMeChange } from '../auth/me';
import { errorText } from '../core/feedback/errorText';
import { useServices } from '../core/services/services';
import { namedPerson } from '../people/person';
import { PersonAvatar } from '../people/PersonAvatar';

const UPLOAD_TIMEOUT_MS = 2 * MINUTE_MS;
const BYTES_PER_BASE64_CHARACTER = 3 / 4;
const { avatarBytes } = limits.profile;

interface PhotoPickerProps {
  /** The name being typed, whose initials stand in for a missing photo. */
  name: string;
  /** Puts the buttons beside a smaller photo, on a screen with much else to show. */
  compact?: boolean;
}

/** My photo. Choosing or removing it takes effect at once. */
export function PhotoPicker({ name, compact = false }: PhotoPickerProps): ReactElement {
  const { t } = useTranslation('settings');
  const { device } = useServices();
  const me = useMe();
  const [problem, setProblem] = useState<string>();
  useAnnouncement(problem);
  const remove = useMeChange(api => api.call(meEndpoints.removeAvatar));
  const upload = useMeChange(
    (api, base64: string) =>
      api.call(meEndpoints.setAvatar, { body: { base64 } }, { timeoutMs: UPLOAD_TIMEOUT_MS }),
    { meta: { inlineError: true } }
  );

  async function choose(): Promise<void> {
    setProblem(undefined);
    const photo = await device.images.pick().catch(() => setProblem(t('photo.unreadable')));
    if (photo?.kind !== 'picked') return;
    if (photo.base64.length * BYTES_PER_BASE64_CHARACTER > avatarBytes) {
      return setProblem(t('photo.tooLarge', { megabytes: avatarBytes / 2 ** 20 }));
    }
    upload.mutate(photo.base64, { onError: error => setProblem(errorText(error)) });
  }

  return (
    <View style={[styles.picker, compact && styles.compact]}>
      <PersonAvatar person={{ ...namedPerson(me), name }} size={compact ? 64 : 88} />
      <View style={styles.actions}>
        <Button
          variant="ghost"
          size="small"
          icon="camera-outline"
          label={t(me.avatarUrl ? 'photo.change' : 'photo.add')}
          loading={upload.isPending}
          onPress={() => void choose()}
        />
        {me.avatarUrl !== null && (
          <Button
            variant="ghost"
            size="small"
            label={t('photo.remove')}
            loading={remove.isPending}
            onPress={() => remove.mutate()}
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
