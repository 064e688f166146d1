import type { Conversation } from '@hereabouts/contracts';
import { SwitchRow } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useMute } from '../chat/useMute';

interface MuteRowProps {
  conversation: Conversation;
}

export function MuteRow({ conversation }: MuteRowProps): ReactElement {
  const { t } = useTranslation('people');
  const { muted, setMuted } = useMute(conversation);
  return (
    <SwitchRow icon="bell-off-outline" title={t('mute')} value={muted} onValueChange={setMuted} />
  );
}
