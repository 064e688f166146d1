import { limits, type Conversation } from '@hereabouts/contracts';
import { Section, spacing, Text } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AlertsRow } from '../chat/AlertsRow';
import { conversationTitle } from '../chat/conversationFacts';
import { ConversationPicture } from '../chat/ConversationPicture';
import { ActionRow } from '../people/ActionRow';
import { HERO_PICTURE_SIZE, InfoHero } from '../people/InfoHero';
import { RenameRow } from './RenameRow';

interface GroupDetailsProps {
  group: Conversation;
}

/** All of Group info that stands above its members. */
export function GroupDetails({ group }: GroupDetailsProps): ReactElement {
  const { t } = useTranslation('people');
  const navigation = useNavigation();
  const isAdmin = group.role === 'admin';

  return (
    <>
      <View style={styles.details}>
        <InfoHero
          picture={<ConversationPicture conversation={group} size={HERO_PICTURE_SIZE} />}
          name={conversationTitle(group)}
          caption={t('group.size', { count: group.participantCount })}
        />
        <Section>
          {isAdmin && <RenameRow group={group} />}
          <AlertsRow conversation={group} />
        </Section>
        <Text role="heading" aria-level={2} variant="tag" tone="muted">
          {t('group.members')}
        </Text>
      </View>
      {isAdmin && group.participantCount <= limits.group.maxOthers && (
        <ActionRow
          icon="account-plus-outline"
          title={t('group.add')}
          onPress={() => navigation.navigate('AddToGroup', { conversationId: group.id })}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingBottom: spacing.xs },
});
