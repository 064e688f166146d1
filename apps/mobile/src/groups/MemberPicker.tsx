import type { Profile } from '@hereabouts/contracts';
import { Chip, ChoiceRow, spacing } from '@hereabouts/design';
import { useRef, type ComponentRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { showToast } from '../core/toast';
import { PeopleFinder } from '../people/PeopleFinder';
import { namedPerson } from '../people/person';
import { PersonAvatar } from '../people/PersonAvatar';

interface MemberPickerProps {
  picked: Profile[];
  /** The accounts of those who are in the group already. */
  memberIds?: string[];
  /** How many may be picked. */
  room: number;
  onChange: (picked: Profile[]) => void;
}

export function MemberPicker({
  picked,
  memberIds = [],
  room,
  onChange,
}: MemberPickerProps): ReactElement {
  const { t } = useTranslation('people');
  const chips = useRef<ComponentRef<typeof ScrollView>>(null);
  const isPicked = (profile: Profile): boolean => picked.some(({ id }) => id === profile.id);

  function toggle(profile: Profile): void {
    if (isPicked(profile)) onChange(picked.filter(({ id }) => id !== profile.id));
    else if (picked.length < room) onChange([...picked, profile]);
    else showToast(t('group.noRoom'), 'info');
  }

  return (
    <>
      <PeopleFinder
        renderPerson={profile => {
          const isMember = memberIds.includes(profile.id);
          return (
            <ChoiceRow
              strong
              role="checkbox"
              leading={<PersonAvatar person={namedPerson(profile)} />}
              title={profile.displayName}
              subtitle={isMember ? t('group.alreadyIn') : undefined}
              selected={isMember || isPicked(profile)}
              disabled={isMember}
              onPress={() => toggle(profile)}
            />
          );
        }}
      />
      <View>
        <ScrollView
          ref={chips}
          horizontal
          keyboardShouldPersistTaps="handled"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.chips}
          onContentSizeChange={() => chips.current?.scrollToEnd()}
        >
          {picked.map(profile => (
            <Chip
              key={profile.id}
              icon="close"
              label={profile.displayName}
              aria-label={t('group.unpick', { name: profile.displayName })}
              onPress={() => toggle(profile)}
            />
          ))}
        </ScrollView>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
