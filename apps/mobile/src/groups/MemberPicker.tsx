import type { Profile } from '@hereabouts/contracts';
import { Chip, ChoiceRow, spacing, useTheme } from '@hereabouts/design';
import { useRef, type ComponentRef, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { showToast } from '../core/feedback/toast';
import { PeopleFinder } from '../people/PeopleFinder';
import { namedPerson } from '../people/person';
import { PersonAvatar } from '../people/PersonAvatar';
import { useChatPartners } from './useChatPartners';

interface MemberPickerProps {
  picked: Profile[];
  /** The accounts of those who are in the group already. */
  memberIds?: string[];
  /** How many may be picked. */
  room: number;
  /** The button that follows the names of those picked. */
  action: ReactNode;
  onChange: (picked: Profile[]) => void;
}

export function MemberPicker({
  picked,
  memberIds = [],
  room,
  action,
  onChange,
}: MemberPickerProps): ReactElement {
  const { t } = useTranslation('people');
  const { colors } = useTheme();
  const chatPartners = useChatPartners();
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
        chatPartners={chatPartners}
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
      <View style={[styles.tray, { borderTopColor: colors.line }]}>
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
        {action}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  tray: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingEnd: spacing.lg,
    borderTopWidth: 1,
  },
  chips: { alignItems: 'center', gap: spacing.sm, paddingStart: spacing.lg },
});
