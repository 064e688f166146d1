import { ListRow, Section, SwitchRow } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { isClosed, isInCharge } from '../../chat/conversationFacts';
import type { ConversationProps } from '../../chat/extension';
import { HostBadge } from '../../chat/HostBadge';
import { ParticipantRow } from '../../chat/ParticipantRow';
import { ConfirmRequest } from '../../core/ui/ConfirmRequest';
import { personName } from '../../people/person';
import { PhotosSwitch } from './PhotosSwitch';
import { useHosts, useSetHost } from './queries';

/** The part of Pulse info that names the hosts, and holds what a host can do. */
export function Hosting({ conversation }: ConversationProps): ReactElement | null {
  const { t } = useTranslation('board');
  const navigation = useNavigation();
  const { id, me, role } = conversation;
  const hosts = useHosts(conversation).data ?? [];
  const setHost = useSetHost(id);
  const [asking, setAsking] = useState<'show' | 'hide' | 'stepDown' | null>(null);
  const hosting = isInCharge(conversation) && !isClosed(conversation);
  const asCreator = hosting && role === 'admin';
  if (!hosting && hosts.length === 0) return null;

  const words = `host.${asking ?? 'show'}` as const;
  return (
    <View>
      <Section
        label={t('host.section')}
        footnote={asCreator && me.host ? t('host.appoint.hint') : undefined}
      >
        {hosts.map(host => (
          <ParticipantRow
            key={host.id}
            person={host}
            isMe={host.id === me.id}
            trailing={<HostBadge person={host} />}
          />
        ))}
        {asCreator && (
          <>
            <SwitchRow
              icon="star-outline"
              title={t('host.show.action')}
              subtitle={me.host ? undefined : t('host.hidden')}
              value={!!me.host}
              onValueChange={shown => setAsking(shown ? 'show' : 'hide')}
            />
            <PhotosSwitch conversation={conversation} />
            <ListRow
              icon="pencil-outline"
              title={t('edit.row')}
              onPress={() => navigation.navigate('PulseEditor', { conversationId: id })}
            />
          </>
        )}
        {hosting && !asCreator && (
          <ListRow
            icon="star-off-outline"
            title={t('host.stepDown.action')}
            onPress={() => setAsking('stepDown')}
          />
        )}
      </Section>
      <ConfirmRequest
        subject={asking}
        destructive={asking !== 'show'}
        title={t(`${words}.title`)}
        body={t(`${words}.body`, { name: personName(me) })}
        confirmLabel={t(`${words}.action`)}
        request={choice => setHost(me, choice === 'show')}
        onClose={() => setAsking(null)}
      />
    </View>
  );
}
