import type { Conversation } from '@hereabouts/contracts';
import { ListRow, Section, spacing } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { conversationTitle } from '../chat/conversationFacts';
import { useLeave } from '../chat/useLeave';
import { ConfirmRequest } from '../core/ui/ConfirmRequest';

interface LeaveGroupProps {
  group: Conversation;
}

export function LeaveGroup({ group }: LeaveGroupProps): ReactElement {
  const { t } = useTranslation('people');
  const [confirming, setConfirming] = useState(false);
  const leave = useLeave();
  const handsOver = group.role === 'admin' && group.participantCount > 1;

  return (
    <Section style={styles.section}>
      <ListRow
        danger
        icon="exit-to-app"
        title={t('group.leave')}
        onPress={() => setConfirming(true)}
      />
      <ConfirmRequest
        subject={confirming ? group.id : null}
        title={t('group.leaveTitle', { title: conversationTitle(group) })}
        body={t(handsOver ? 'group.leaveAsAdmin' : 'group.leaveBody')}
        confirmLabel={t('group.leaveConfirm')}
        request={leave}
        onClose={() => setConfirming(false)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { padding: spacing.lg },
});
