import { meetChatEndpoints, MINUTE_MS, textLength, type Plan } from '@hereabouts/contracts';
import { Button, Card, Icon, IconButton, spacing, Text } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { conversationTitle, isClosed } from '../../chat/conversationFacts';
import type { ConversationProps } from '../../chat/extension';
import { useNow } from '../../core/services/hooks';
import { useServices } from '../../core/services/services';
import { showError } from '../../core/feedback/toast';
import { formatDateAndTime } from '../../core/text/time';
import { useChatChange, useMeetChat } from './meetChat';
import { usePropose } from './PlanSheet';
import { formatPlanTime } from './planTime';

/** A longer place is set smaller, so that the card leaves room for the messages. */
const LONG_PLACE = 28;

interface PlanProps extends ConversationProps {
  plan: Plan;
}

export function PlanCard({ conversation, plan }: PlanProps): ReactElement {
  const { t } = useTranslation('meet');
  const propose = usePropose();
  const when = formatPlanTime(plan.at, useNow(MINUTE_MS));
  const awaitsMe = !plan.mine && !plan.confirmed;
  return (
    <Card aria-label={t('plan.label')} style={styles.card}>
      <Text variant="tag" tone="muted">
        {t('plan.label')}
      </Text>
      <View>
        <Text
          userText
          variant={textLength(plan.place) > LONG_PLACE ? 'rowTitle' : 'heading'}
          style={styles.place}
        >
          {plan.place}
        </Text>
        <Text variant="secondary" tone="muted">
          {when}
        </Text>
      </View>
      <View style={styles.actions}>
        {awaitsMe ? (
          <Answers conversation={conversation} plan={plan} />
        ) : (
          <Standing conversation={conversation} plan={plan} />
        )}
      </View>
      {!awaitsMe && !isClosed(conversation) && (
        <IconButton
          size="small"
          tone="muted"
          icon="pencil-outline"
          label={t('plan.change')}
          onPress={propose}
          style={styles.change}
        />
      )}
    </Card>
  );
}

function Answers({ conversation: { id }, plan }: PlanProps): ReactElement {
  const { t } = useTranslation('meet');
  const propose = usePropose();
  const confirm = useChatChange(api =>
    api.call(meetChatEndpoints.confirm, { params: { id }, body: { planId: plan.id } })
  );
  return (
    <>
      <Button
        size="small"
        variant="secondary"
        label={t('plan.another')}
        onPress={propose}
        style={styles.grow}
      />
      <Button
        size="small"
        icon="check"
        label={t('plan.confirm')}
        loading={confirm.isPending}
        onPress={confirm.mutate}
        style={styles.grow}
      />
    </>
  );
}

function Standing({ conversation, plan }: PlanProps): ReactElement {
  const { t } = useTranslation('meet');
  const { device } = useServices();
  const name =
    useMeetChat(conversation.id).data?.kept?.person.name ?? conversationTitle(conversation);
  const message = t('plan.share', { name, place: plan.place, when: formatDateAndTime(plan.at) });
  const tone = plan.confirmed ? 'success' : 'muted';
  return (
    <>
      <View style={[styles.state, styles.grow]}>
        <Icon name={plan.confirmed ? 'check-circle' : 'clock-outline'} size={18} tone={tone} />
        <Text
          aria-live="polite"
          variant="secondary"
          weight="bold"
          tone={tone}
          style={styles.shrink}
        >
          {t(plan.confirmed ? 'plan.confirmed' : 'plan.waiting')}
        </Text>
      </View>
      <Button
        size="small"
        variant="secondary"
        icon="share-variant-outline"
        label={t('plan.tell')}
        onPress={() => void device.share(message).catch(showError)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: spacing.md },
  place: { marginEnd: spacing.lg },
  actions: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  state: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  change: { position: 'absolute', top: 2, end: 2 },
});
