import { Text } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenSettings } from '../../core/services/useOpenSettings';
import { useCalls } from '../CallContext';
import type { EndedCall } from '../engine/state';
import { adviceFor } from '../wording';
import { Choices, type Choice } from './Choices';
import { Portrait } from './Portrait';

interface EndedProps {
  state: EndedCall;
}

export function Ended({ state }: EndedProps): ReactElement {
  const { t } = useTranslation(['calls', 'common']);
  const openSettings = useOpenSettings();
  const { machine, dial } = useCalls();
  const { call, ending, error } = state;
  const advice = adviceFor(state);
  const close: Choice = {
    icon: 'close',
    label: t('common:close'),
    onPress: () => machine.dismiss(),
  };

  function goToSettings(): void {
    machine.dismiss();
    openSettings();
  }

  function remedies(): Choice[] {
    if (ending === 'microphone') {
      return [
        { icon: 'cog', tone: 'accent', label: t('common:openSettings'), onPress: goToSettings },
      ];
    }
    if (ending === 'ended' || ending === 'elsewhere' || (error && !error.transient)) return [];
    const icon = call.media === 'video' ? 'video' : 'phone';
    const label = t(
      call.outgoing || ending === 'lost' ? 'controls.callAgain' : 'controls.callBack'
    );
    return [{ icon, tone: 'success', label, onPress: () => dial(call) }];
  }

  return (
    <>
      <Portrait state={state}>
        {advice && (
          <Text tone="muted" align="center">
            {advice}
          </Text>
        )}
      </Portrait>
      <Choices choices={[close, ...remedies()]} />
    </>
  );
}
