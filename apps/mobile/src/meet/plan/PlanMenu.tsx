import { isUpcoming, meetChatEndpoints, MINUTE_MS } from '@hereabouts/contracts';
import { IconButton } from '@hereabouts/design';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MenuItem, MenuSheet } from '../../chat/MenuItem';
import { useNow } from '../../core/services/hooks';
import { ConfirmRequest } from '../../core/ui/ConfirmRequest';
import { checkInTime } from '../checkIn/checkIns';
import { CheckInSwitch } from '../checkIn/CheckInSwitch';
import { useChatChange } from '../conversation/meetChat';
import type { PlanProps } from './planRequests';
import { usePropose } from './PlanSheet';

export function PlanMenu({ conversation: { id }, plan }: PlanProps): ReactElement {
  const { t } = useTranslation('meet');
  const now = useNow(MINUTE_MS);
  const upcoming = isUpcoming(plan, now);
  const propose = usePropose();
  const [visible, setVisible] = useState(false);
  // The id is held, so that a plan which arrives while the dialog is up is not the one cancelled.
  const [cancelling, setCancelling] = useState<string | null>(null);
  const cancel = useChatChange(
    (api, planId: string) =>
      api.call(meetChatEndpoints.cancel, { params: { id }, query: { planId } }),
    { meta: { inlineError: upcoming } }
  );
  return (
    <>
      <IconButton
        size="small"
        tone="muted"
        icon="dots-vertical"
        label={t('plan.options')}
        onPress={() => setVisible(true)}
        style={styles.tucked}
      />
      <MenuSheet visible={visible} title={t('plan.options')} onClose={() => setVisible(false)}>
        {plan.confirmed && now < checkInTime(plan) && (
          <CheckInSwitch conversationId={id} plan={plan} />
        )}
        {upcoming && <MenuItem icon="pencil-outline" label={t('plan.change')} onPress={propose} />}
        <MenuItem
          destructive={upcoming}
          icon="calendar-remove-outline"
          label={t(upcoming ? 'plan.cancel' : 'plan.remove')}
          onPress={() => (upcoming ? setCancelling(plan.id) : cancel.mutate(plan.id))}
        />
      </MenuSheet>
      <ConfirmRequest
        subject={cancelling}
        title={t('plan.cancelTitle')}
        body={t('plan.cancelBody')}
        confirmLabel={t('plan.cancel')}
        cancelLabel={t('plan.keep')}
        request={async planId => void (await cancel.mutateAsync(planId))}
        onClose={() => setCancelling(null)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  tucked: { marginStart: -4, marginEnd: -11 },
});
