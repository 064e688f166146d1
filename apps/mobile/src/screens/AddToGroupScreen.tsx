import { limits, type Profile } from '@hereabouts/contracts';
import { Button, Screen, spacing } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useConversation } from '../chat/hooks';
import { useParticipants } from '../chat/useParticipants';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import { AddingError } from '../groups/AddingError';
import { MemberPicker } from '../groups/MemberPicker';
import { useAddToGroup } from '../groups/requests';
import type { ScreenProps } from '../routes';

export function AddToGroupScreen({ route, navigation }: ScreenProps<'AddToGroup'>): ReactElement {
  const { t } = useTranslation('people');
  const { conversationId } = route.params;
  const group = useConversation(conversationId);
  const members = useParticipants(conversationId).data ?? [];
  const [picked, setPicked] = useState<Profile[]>([]);
  const add = useAddToGroup(conversationId);
  const room = group ? limits.group.maxOthers + 1 - group.participantCount : 0;

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('group.add')}
          subtitle={t('group.picked', { count: picked.length, room })}
        />
      }
      footer={
        add.isError && (
          <View style={styles.failure}>
            <AddingError error={add.error} picked={picked} />
          </View>
        )
      }
    >
      <MemberPicker
        picked={picked}
        memberIds={members.map(({ id }) => id)}
        room={room}
        action={
          <Button
            label={t('group.addPicked')}
            disabled={picked.length === 0}
            loading={add.isPending}
            onPress={() => add.mutate(picked, { onSuccess: () => navigation.goBack() })}
          />
        }
        onChange={next => {
          setPicked(next);
          if (add.isError) add.reset();
        }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  failure: { padding: spacing.lg, paddingTop: 0 },
});
