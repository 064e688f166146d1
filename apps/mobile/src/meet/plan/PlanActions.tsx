import { meetChatEndpoints, type PlanStage } from '@hereabouts/contracts';
import { Button, Chip, ChipGroup, spacing, Text, useRoom, type Action } from '@hereabouts/design';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { isClosed } from '../../chat/conversationFacts';
import { askToNotify } from '../../core/services/askToNotify';
import { useServices } from '../../core/services/services';
import { CheckInSwitch } from '../checkIn/CheckInSwitch';
import { useChatChange } from '../conversation/meetChat';
import { PlanMenu } from './PlanMenu';
import { useSetArrival, useTellFriend, type PlanProps } from './planRequests';
import { usePropose } from './PlanSheet';

const ARRIVALS = [
  { arrival: 'onMyWay', icon: 'walk' },
  { arrival: 'late', icon: 'clock-outline' },
  { arrival: 'here', icon: 'map-marker-check-outline' },
] as const;

interface PlanActionsProps extends PlanProps {
  stage: Exclude<PlanStage, 'gone'>;
}

/** What can be done about a plan at its stage. */
export function PlanActions(props: PlanActionsProps): ReactElement {
  const { conversation, plan, stage } = props;
  const { t } = useTranslation('meet');
  const { narrow, short } = useRoom();
  const [second, main] = useButtons(props);
  const canChange = !isClosed(conversation);
  const menu = canChange && <PlanMenu conversation={conversation} plan={plan} />;
  const checkIn = (stage === 'proposed' || stage === 'confirmed') && (
    <CheckInSwitch conversationId={conversation.id} plan={plan} style={styles.checkIn} />
  );
  const look = {
    size: 'small',
    pinned: true,
    style: styles.grow,
    ...(narrow && { icon: undefined }),
  } as const;
  return (
    <>
      {!short && checkIn}
      {stage === 'near' && canChange && (
        <View style={styles.line}>
          <Arrivals conversation={conversation} plan={plan} />
          {menu}
        </View>
      )}
      <View style={styles.line}>
        <View style={styles.buttons}>
          <Button {...second} {...look} variant="secondary" />
          {main && <Button {...main} {...look} />}
        </View>
        {stage !== 'near' && menu}
      </View>
      {/* Where the actions scroll, the buttons come first. */}
      {short && checkIn}
      {stage === 'confirmed' && (
        <Text variant="meta" tone="muted" style={styles.hint}>
          {t('plan.ahead')}
        </Text>
      )}
    </>
  );
}

function useButtons({ conversation, plan, stage }: PlanActionsProps): [Action, Action?] {
  const { id, peer } = conversation;
  const { t } = useTranslation('meet');
  const services = useServices();
  const navigation = useNavigation();
  const propose = usePropose();
  const setArrival = useSetArrival(id, plan.id);
  const confirming = useChatChange(api =>
    api.call(meetChatEndpoints.confirm, { params: { id }, body: { planId: plan.id } })
  );

  const another: Action = { label: t('plan.another'), onPress: propose };
  const tell: Action = {
    icon: 'share-variant-outline',
    label: t('plan.tell'),
    onPress: useTellFriend('before', plan, peer),
  };
  const confirm: Action = {
    label: t('plan.confirm'),
    loading: confirming.isPending,
    onPress() {
      confirming.mutate();
      askToNotify(services);
    },
  };
  const showSign: Action = {
    icon: 'cellphone',
    label: t('sign.show'),
    onPress: () => navigation.navigate('MeetSign', { conversationId: id }),
  };
  const weMet: Action = {
    label: t('plan.weMet'),
    loading: setArrival.isPending,
    onPress: () => setArrival.mutate('met'),
  };

  if (stage === 'near') return [tell, plan.sign && showSign];
  if (stage === 'lapsed') return [another];
  if (stage === 'proposed' && !plan.mine) return [another, confirm];
  return stage === 'past' && !isClosed(conversation) ? [another, weMet] : [tell];
}

function Arrivals({ conversation, plan }: PlanProps): ReactElement {
  const { t } = useTranslation('meet');
  const { mutate, isPending } = useSetArrival(conversation.id, plan.id);
  return (
    <ChipGroup role="radiogroup" label={t('plan.arrival')} style={styles.fill}>
      {ARRIVALS.map(({ arrival, icon }) => (
        <Chip
          key={arrival}
          pinned
          role="radio"
          icon={arrival === plan.myArrival ? icon : undefined}
          label={t(`arrivals.${arrival}.choice`)}
          selected={arrival === plan.myArrival}
          disabled={isPending}
          onPress={() => mutate(arrival)}
        />
      ))}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  buttons: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  checkIn: { paddingHorizontal: 0, paddingVertical: spacing.xs, minHeight: 48 },
  hint: { marginTop: spacing.xs },
});
