import { conversationEndpoints, kindPolicies, type Person } from '@hereabouts/contracts';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../core/services/services';
import { ConfirmRequest } from '../../core/ui/ConfirmRequest';
import { QuestionCard } from '../../core/ui/QuestionCard';
import { BlockDialog } from '../../people/BlockDialog';
import { useBlockOn } from '../../people/blocks';
import { personName } from '../../people/person';
import { ReportSheet } from '../../people/ReportSheet';
import { useChat } from '../ChatContext';
import { conversationTitle } from '../conversationFacts';
import type { ConversationProps } from '../extension';
import { useLeave } from '../useLeave';
import { shortName } from '../wording';

interface RequestBarProps extends ConversationProps {
  from: Person;
}

/** Asks whether I know the non-contact who opened this chat, or added me to this group. */
export function RequestBar({ conversation, from }: RequestBarProps): ReactElement {
  const { t } = useTranslation(['requests', 'people']);
  const { api } = useServices();
  const chat = useChat();
  const leave = useLeave();
  const [asking, setAsking] = useState<'block' | 'report' | 'leave'>();
  const close = (): void => setAsking(undefined);
  const { id, kind } = conversation;
  const accept = useMutation({
    mutationFn: () => api.call(conversationEndpoints.accept, { params: { id } }),
    onSuccess: accepted => chat.adopt(accepted),
  });
  const { canLeave, hasPeer } = kindPolicies[kind];
  const name = personName(from);
  const userId = from.id;
  const exists = from.kind !== 'deleted';
  const isBlocked = !!useBlockOn(userId);
  const variant = 'secondaryDanger';

  return (
    <>
      <QuestionCard
        title={t('title', { name: hasPeer ? shortName(from) : name })}
        body={t(canLeave ? 'inGroup' : 'inChat')}
        answers={[
          exists &&
            !isBlocked && {
              variant,
              label: t('people:block.action'),
              onPress: () => setAsking('block'),
            },
          exists && {
            variant,
            label: t('people:report.action'),
            onPress: () => setAsking('report'),
          },
          canLeave && {
            variant,
            label: t('people:group.leaveConfirm'),
            onPress: () => setAsking('leave'),
          },
          { label: t('accept'), loading: accept.isPending, onPress: () => accept.mutate() },
        ]}
      />
      <BlockDialog target={asking === 'block' ? { userId } : null} name={name} onClose={close} />
      <ReportSheet
        target={asking === 'report' ? { kind: 'user', userId } : null}
        accused={from}
        onClose={close}
      />
      <ConfirmRequest
        subject={asking === 'leave' ? id : null}
        title={t('people:group.leaveTitle', { title: conversationTitle(conversation) })}
        body={t('people:group.leaveBody')}
        confirmLabel={t('people:group.leaveConfirm')}
        request={leave}
        onClose={close}
      />
    </>
  );
}
