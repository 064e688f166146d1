import { Button, EmptyState, ListRow, Sheet, useRoom } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { ConversationProps, ParticipantActionProps } from '../../chat/extension';
import { MenuItem } from '../../chat/MenuItem';
import { useParticipants } from '../../chat/useParticipants';
import { List } from '../../core/ui/List';
import { QueryState } from '../../core/ui/QueryState';
import { loadMoreOf, ShowMore } from '../../core/ui/ShowMore';
import { PersonAvatar } from '../../people/PersonAvatar';
import { useAcquaintances } from './useAcquaintances';
import { WaveButton } from './WaveButton';
import { useNextStep } from './waving';

export function WaveMenuItem({
  conversation,
  person,
}: ParticipantActionProps): ReactElement | null {
  const { icon, fullLabel, take } = useNextStep({ person, me: conversation.me });
  if (conversation.kind !== 'pulse' || person.kind === 'earlier') return null;
  return <MenuItem icon={icon} label={fullLabel} onPress={take} />;
}

/** On a faded pulse's closing card. */
export function WaveToSomeone({ conversation }: ConversationProps): ReactElement | null {
  const { t } = useTranslation(['meet', 'common']);
  const { narrow } = useRoom();
  const [choosing, setChoosing] = useState(false);
  const close = (): void => setChoosing(false);
  if (conversation.kind !== 'pulse' || conversation.participantCount < 2) return null;
  return (
    <View>
      <Button
        icon={narrow ? undefined : 'hand-wave-outline'}
        label={t('wave.someone')}
        onPress={() => setChoosing(true)}
      />
      <Sheet
        visible={choosing}
        title={t('wave.someone')}
        closeLabel={t('common:close')}
        padded={false}
        scroll={false}
        onClose={close}
      >
        <Acquaintances conversation={conversation} onLeave={close} />
      </Sheet>
    </View>
  );
}

interface AcquaintancesProps extends ConversationProps {
  onLeave: () => void;
}

function Acquaintances({ conversation, onLeave }: AcquaintancesProps): ReactElement {
  const { t } = useTranslation(['meet', 'chat']);
  const query = useParticipants(conversation.id);
  const acquaintances = useAcquaintances(conversation, query.data ?? [], query.hasNextPage);
  return (
    <QueryState query={query}>
      {() => (
        <List
          data={acquaintances}
          keyExtractor={({ person }) => person.id}
          renderItem={({ item: { person, said } }) => (
            <ListRow
              strong
              leading={<PersonAvatar person={person} size={40} />}
              title={person.name}
              subtitle={said}
              trailing={<WaveButton person={person} me={conversation.me} onLeave={onLeave} />}
            />
          )}
          onEndReached={loadMoreOf(query)}
          ListFooterComponent={<ShowMore query={query} label={t('chat:participant.more')} />}
          ListEmptyComponent={
            <EmptyState
              compact
              icon="account-off-outline"
              title={t('wave.nobody')}
              body={t('wave.nobodyBody')}
            />
          }
        />
      )}
    </QueryState>
  );
}
