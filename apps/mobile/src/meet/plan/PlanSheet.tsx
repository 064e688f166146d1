import {
  isUpcoming,
  limits,
  meetChatEndpoints,
  MINUTE_MS,
  type Proposal,
} from '@hereabouts/contracts';
import { Button, Sheet, TextField } from '@hereabouts/design';
import { createContext, useState, type PropsWithChildren, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConversationProps } from '../../chat/extension';
import { ErrorBanner } from '../../core/ui/ErrorBanner';
import { useServices } from '../../core/services/services';
import { useProvided } from '../../core/services/useProvided';
import { useRequiredLine } from '../../core/ui/useRequiredLine';
import { useChatChange, usePlan } from '../conversation/meetChat';
import { roundTime } from './planTime';
import { TimeChooser } from './TimeChooser';

const USUAL_NOTICE_MS = 30 * MINUTE_MS;

const ProposeContext = createContext<(() => void) | null>(null);

/** Opens the sheet in which a plan is proposed. */
export function usePropose(): () => void {
  return useProvided(ProposeContext);
}

export function PlanSheet({
  conversation: { id },
  children,
}: PropsWithChildren<ConversationProps>): ReactElement {
  const { t } = useTranslation(['meet', 'common']);
  const { clock } = useServices();
  const plan = usePlan(id);
  const [visible, setVisible] = useState(false);
  const [time, setTime] = useState(0);
  // What was typed outlives a sheet that is closed by mistake.
  const [typed, setTyped] = useState(false);
  const place = useRequiredLine('', limits.meet.placeLength, t('plan.placeMissing'));
  const propose = useChatChange(
    (api, body: Proposal) => api.call(meetChatEndpoints.propose, { params: { id }, body }),
    { meta: { inlineError: true } }
  );

  function open(): void {
    if (!typed) place.field.onChangeText(plan?.place ?? '');
    const earlier = plan && !typed ? Date.parse(plan.at) : time;
    setTime(earlier > clock.now() ? earlier : roundTime(clock.now() + USUAL_NOTICE_MS));
    setVisible(true);
  }

  function type(text: string): void {
    place.field.onChangeText(text);
    setTyped(true);
  }

  function onSuccess(): void {
    setTyped(false);
    setVisible(false);
  }

  function submit(): void {
    if (!place.validate()) return;
    propose.mutate({ place: place.cleaned, at: new Date(time).toISOString() }, { onSuccess });
  }

  return (
    <ProposeContext value={open}>
      {children}
      <Sheet
        visible={visible}
        title={t(plan && isUpcoming(plan, clock.now()) ? 'plan.change' : 'plan.make')}
        closeLabel={t('common:close')}
        onClose={() => setVisible(false)}
        onClosed={propose.reset}
        footer={
          <>
            <ErrorBanner error={propose.error} />
            <Button label={t('plan.propose')} loading={propose.isPending} onPress={submit} />
          </>
        }
      >
        <TextField
          {...place.field}
          label={t('plan.place')}
          placeholder={t('plan.placePlaceholder')}
          hint={t('plan.placeHint')}
          enterKeyHint="done"
          onChangeText={type}
        />
        <TimeChooser time={time} onChange={setTime} />
      </Sheet>
    </ProposeContext>
  );
}
