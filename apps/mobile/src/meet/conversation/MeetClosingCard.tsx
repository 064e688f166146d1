import type { MeetChat, Person } from '@hereabouts/contracts';
import { Button, Icon, spacing, Text } from '@hereabouts/design';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ConversationProps } from '../../chat/extension';
import { PersonAvatar } from '../../people/PersonAvatar';
import { ClosingFrame } from '../../pulses/life/ClosingFrame';
import { lifetimeOf } from '../../pulses/life/useLife';
import { useMeetChat } from './meetChat';

export function MeetClosingCard({
  conversation,
  children,
}: PropsWithChildren<ConversationProps>): ReactElement {
  const { id, peer } = conversation;
  const { t } = useTranslation('meet');
  const { plan, kept } = useMeetChat(id).data ?? {};
  const lifetime = lifetimeOf(conversation);
  const unkept = lifetime.state === 'ended' ? 'ended' : 'faded';
  const outcome = kept ? 'kept' : unkept;
  return (
    <ClosingFrame
      lifetime={lifetime}
      title={t(`closing.${outcome}.title`)}
      reason={t(kept && plan ? 'closing.kept.withPlan' : `closing.${outcome}.reason`)}
    >
      {kept && peer && <Reveal persona={peer} {...kept} />}
      {children}
    </ClosingFrame>
  );
}

interface RevealProps extends NonNullable<MeetChat['kept']> {
  persona: Person;
}

function Reveal({ persona, person, conversationId }: RevealProps): ReactElement {
  const { t } = useTranslation('meet');
  const navigation = useNavigation();
  return (
    <>
      {persona.name !== person.name && (
        <View style={styles.reveal}>
          <PersonAvatar person={persona} size={32} />
          <Icon name="arrow-right" size={16} tone="muted" />
          <PersonAvatar person={person} size={48} />
          <Text variant="rowTitle" style={styles.name}>
            {t('keep.reveal', { alias: persona.name, name: person.name })}
          </Text>
        </View>
      )}
      <Button
        icon="chat-outline"
        label={t('keep.open')}
        onPress={() =>
          navigation.dispatch(StackActions.replace('Conversation', { conversationId }))
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  reveal: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  name: { flex: 1, marginStart: spacing.xs },
});
