import { limits, type Profile } from '@hereabouts/contracts';
import { Button, Screen } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useCreateOnce } from '../core/queries/useCreateOnce';
import { useServices } from '../core/services/services';
import { DiscardGuard } from '../core/ui/DiscardGuard';
import { ScreenHeader } from '../core/ui/ScreenHeader';
import { AddingError } from '../groups/AddingError';
import { groupDifference } from '../groups/groupDifference';
import { GroupNameSheet } from '../groups/GroupNameSheet';
import { MemberPicker } from '../groups/MemberPicker';
import { useStartConversation } from '../groups/requests';
import type { ScreenProps } from '../routes';

const { minOthers, maxOthers } = limits.group;

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>): ReactElement {
  const { t } = useTranslation('people');
  const { api } = useServices();
  const [picked, setPicked] = useState<Profile[]>([]);
  const [naming, setNaming] = useState(false);
  const start = useStartConversation();
  const submit = useCreateOnce(start, (group, asked) => groupDifference(api, group, asked));
  const count = picked.length;
  const enough = count >= minOthers;

  function create(title: string): void {
    submit({ userIds: picked.map(({ id }) => id), title }, () => setNaming(false));
  }

  // The sheet belongs to this screen, so it leaves first.
  function openGroupIfCreated(): void {
    if (!start.data) return;
    navigation.popToTop();
    navigation.navigate('Conversation', { conversationId: start.data.id });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('group.new')}
          subtitle={enough ? t('group.picked', { count, room: maxOthers }) : t('group.pickMore')}
        />
      }
    >
      <MemberPicker
        picked={picked}
        room={maxOthers}
        action={
          <Button label={t('group.next')} disabled={!enough} onPress={() => setNaming(true)} />
        }
        onChange={next => {
          setPicked(next);
          start.reset();
        }}
      />
      <GroupNameSheet
        visible={naming || start.isPending}
        title={t('group.nameIt')}
        submitLabel={t('group.create')}
        busy={start.isPending || start.isSuccess}
        failure={<AddingError error={start.error} picked={picked} />}
        onSubmit={create}
        onClose={() => setNaming(false)}
        onClosed={openGroupIfCreated}
      />
      <DiscardGuard unsaved={count > 0} />
    </Screen>
  );
}
