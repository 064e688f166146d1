import { readerEndpoints, SECOND_MS, type Message, type Reader } from '@hereabouts/contracts';
import { ListRow, Section, Sheet, spacing, Text } from '@hereabouts/design';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { conversationKey } from '../../core/queries/conversationKey';
import { useServices } from '../../core/services/services';
import { QueryState } from '../../core/ui/QueryState';
import { personName } from '../../people/person';
import { PersonAvatar } from '../../people/PersonAvatar';

/** No event tells of each reader, which in a full group would be 2,500 frames for every message. */
const REFRESH_MS = 5 * SECOND_MS;

interface ReadersSheetProps {
  /** Null keeps the sheet closed. */
  message: Message | null;
  onClose: () => void;
}

export function ReadersSheet({ message, onClose }: ReadersSheetProps): ReactElement {
  const { t } = useTranslation(['everyday', 'common']);
  return (
    <Sheet
      visible={message !== null}
      title={t('readers.title')}
      closeLabel={t('common:close')}
      onClose={onClose}
    >
      {message && <Readers conversationId={message.conversationId} seq={message.seq} />}
    </Sheet>
  );
}

function Readers({
  conversationId: id,
  seq,
}: Pick<Message, 'conversationId' | 'seq'>): ReactElement {
  const { t } = useTranslation('everyday');
  const { api } = useServices();
  const query = useQuery({
    queryKey: conversationKey(id, 'readers', String(seq)),
    queryFn: () => api.call(readerEndpoints.list, { params: { id, seq } }),
    gcTime: 0,
    refetchInterval: REFRESH_MS,
  });
  return (
    <QueryState compact query={query}>
      {({ items }) => {
        const read = items.filter(reader => reader.hasRead);
        return (
          <View style={styles.sections}>
            {items.length === 0 && <Text tone="muted">{t('readers.nobody')}</Text>}
            <People
              label={t('readers.read', { read: read.length, all: items.length })}
              people={read}
            />
            <People label={t('readers.unread')} people={items.filter(reader => !reader.hasRead)} />
          </View>
        );
      }}
    </QueryState>
  );
}

function People({ label, people }: { label: string; people: Reader[] }): ReactElement | null {
  if (people.length === 0) return null;
  return (
    <Section role="group" label={label}>
      {people.map(person => (
        <ListRow
          key={person.id}
          title={personName(person)}
          leading={<PersonAvatar person={person} size={32} />}
        />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.lg },
});
