import type { Conversation } from '@hereabouts/contracts';
import { Dialog, ListRow, Section, spacing } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { conversationTitle } from '../chat/conversationFacts';
import { useLeave } from '../chat/useLeave';

interface LeaveGroupProps {
  group: Conversation;
}

export function LeaveGroup({ group }: LeaveGroupProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const [confirming, setConfirming] = useState(false);
  const { leave, leaving, error } = useLeave(group.id);
  const handsOver = group.role === 'admin' && group.participantCount > 1;

  return (
    <Section style={styles.section}>
      <ListRow
        danger
        icon="exit-to-app"
        title={t('group.leave')}
        onPress={() => setConfirming(true)}
      />
      <Dialog
        visible={confirming}
        destructive
        title={t('group.leaveTitle', { title: conversationTitle(group) })}
        body={t(handsOver ? 'group.leaveAsAdmin' : 'group.leaveBody')}
        confirmLabel={t('group.leaveConfirm')}
        cancelLabel={t('common:cancel')}
        busy={leaving}
        error={error}
        onConfirm={leave}
        onCancel={() => setConfirming(false)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  section: { padding: spacing.lg },
});
