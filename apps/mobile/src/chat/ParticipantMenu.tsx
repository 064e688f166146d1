import { knownAs } from '@hereabouts/contracts';
import { Name, spacing, Text } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useBlockOn, useUnblock } from '../people/blocks';
import { personName } from '../people/person';
import { PersonAvatar } from '../people/PersonAvatar';
import { hasManyVoices, hasSayOver, isClosed } from './conversationFacts';
import { useKindExtension, type ParticipantActionProps } from './extension';
import { HostBadge } from './HostBadge';
import { MenuItem } from './MenuItem';
import { Slot } from './Slot';

interface ParticipantMenuProps extends ParticipantActionProps {
  onBlock: () => void;
  onReport: () => void;
  onRemove: () => void;
}

export function ParticipantMenu({
  conversation,
  person,
  onBlock,
  onReport,
  onRemove,
}: ParticipantMenuProps): ReactElement {
  const { t } = useTranslation(['chat', 'people']);
  const navigation = useNavigation();
  const block = useBlockOn(knownAs(person));
  const unblock = useUnblock();
  const { kind } = conversation;
  const { removal } = useKindExtension(kind);
  const { userId } = person;

  const identity = (
    <View style={styles.identity}>
      <PersonAvatar person={person} size={72} style={styles.avatar} />
      <Name role="heading" aria-level={2} variant="heading" align="center" style={styles.name}>
        {personName(person)}
      </Name>
      <HostBadge person={person} />
      {person.kind === 'alias' && (
        <Text variant="secondary" tone="muted">
          {t('participant.alias')}
        </Text>
      )}
    </View>
  );
  if (person.kind === 'deleted') return identity;

  return (
    <>
      {identity}
      {userId && (
        <MenuItem
          icon="account-outline"
          label={t('participant.profile')}
          onPress={() => navigation.navigate('Profile', { userId })}
        />
      )}
      <Slot name="ParticipantMenuItems" conversation={conversation} person={person} />
      <MenuItem icon="flag-outline" label={t('people:report.action')} onPress={onReport} />
      <MenuItem
        icon="cancel"
        destructive={!block}
        label={t(block ? 'people:unblock.action' : 'people:block.action')}
        onPress={block ? () => unblock.mutate(block) : onBlock}
      />
      {hasSayOver(conversation, person) && hasManyVoices(kind) && !isClosed(conversation) && (
        <MenuItem
          destructive
          icon="account-remove-outline"
          label={removal?.label() ?? t('participant.remove')}
          onPress={onRemove}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  name: { alignSelf: 'stretch' },
  avatar: { marginBottom: spacing.sm },
});
