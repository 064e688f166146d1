import { limits, type Conversation, type Profile } from '@hereabouts/contracts';
import { Button, Screen, TextField } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DiscardGuard } from '../core/DiscardGuard';
import { ScreenHeader } from '../core/ScreenHeader';
import { useRequiredLine } from '../core/useRequiredLine';
import { MemberPicker } from '../groups/MemberPicker';
import { PickerFooter } from '../groups/PickerFooter';
import { useStartConversation } from '../groups/requests';
import type { ScreenProps } from '../navigation/routes';

const { minOthers, maxOthers, titleLength } = limits.group;

export function NewGroupScreen({ navigation }: ScreenProps<'NewGroup'>): ReactElement {
  const { t } = useTranslation('people');
  const [picked, setPicked] = useState<Profile[]>([]);
  const title = useRequiredLine('', titleLength, t('group.nameMissing'));
  const start = useStartConversation();
  const count = picked.length;
  const enough = count >= minOthers;

  function openGroup({ id }: Conversation): void {
    navigation.popToTop();
    navigation.navigate('Conversation', { conversationId: id });
  }

  function create(): void {
    if (!title.validate()) return;
    const userIds = picked.map(({ id }) => id);
    start.mutate({ userIds, title: title.cleaned }, { onSuccess: openGroup });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={t('group.new')}
          subtitle={enough ? t('group.picked', { count, room: maxOthers }) : t('group.pickMore')}
        />
      }
      footer={
        <PickerFooter pickedCount={count} error={start.error}>
          <TextField {...title.field} label={t('group.nameLabel')} />
          <Button
            label={t('group.create')}
            disabled={!enough}
            loading={start.isPending}
            onPress={create}
          />
        </PickerFooter>
      }
    >
      <MemberPicker picked={picked} room={maxOthers} onChange={setPicked} />
      <DiscardGuard unsaved={count > 0 || title.cleaned !== ''} />
    </Screen>
  );
}
