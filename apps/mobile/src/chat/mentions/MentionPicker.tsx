import { limits } from '@hereabouts/contracts';
import { Card, ListRow, Text, touchTarget } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { PersonAvatar } from '../../people/PersonAvatar';
import { useDraft, type ComposerProps } from '../composer/composerModel';
import { hasManyVoices } from '../conversationFacts';
import { HostBadge } from '../HostBadge';
import { useMentionable } from './useMentionable';

/** Offers people while a name is being typed after an "@". */
export function MentionPicker(slot: ComposerProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const typed = useDraft(slot.composer, slot.composer.getNameBeingTyped);
  const count = useDraft(slot.composer, draft => draft.mentions?.length ?? 0);
  if (typed === undefined || !hasManyVoices(slot.conversation.kind)) return null;
  if (count < limits.message.mentions) return <People {...slot} typed={typed} />;
  return (
    <Text role="status" variant="meta" tone="muted" align="center">
      {t('mentions.limit', { count })}
    </Text>
  );
}

interface PeopleProps extends ComposerProps {
  typed: string;
}

function People({ conversation, composer, typed }: PeopleProps): ReactElement | null {
  const { t } = useTranslation('chat');
  const people = useMentionable(conversation.id, typed).slice(0, limits.conversation.mentionable);
  if (people.length === 0) return null;
  return (
    <Card padding="none" role="group" aria-label={t('mentions.picker')}>
      <ScrollView keyboardShouldPersistTaps="always" style={styles.list}>
        {people.map(person => (
          <ListRow
            key={person.id}
            title={person.name}
            aria-label={t('mentions.pick', { name: person.name })}
            leading={<PersonAvatar person={person} size={26} />}
            trailing={person.host && <HostBadge person={person} />}
            onPress={() => composer.mention(person)}
          />
        ))}
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  // A row that is cut off shows that there are more.
  list: { maxHeight: 2.75 * touchTarget },
});
