import type { IconName } from '@hereabouts/design';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ConversationProps } from '../../chat/extension';
import { NoticeStrip } from '../../chat/NoticeStrip';
import { usePins } from '../../chat/pins/queries';
import { useProvided } from '../../core/services/useProvided';
import { usePulse } from '../queries';
import { BoardContext } from './BoardProvider';

/** The board's first line, under the banner. It is there only once the board has something to say. */
export function BoardStrip({ conversation: { id } }: ConversationProps): ReactElement | null {
  const { t } = useTranslation('board');
  const { tips, open } = useProvided(BoardContext);
  const pins = usePins(id).data ?? [];
  const description = usePulse(id).data?.description;

  const notices = [...pins, ...tips.filter(tip => tip.confirmations > 0)];
  const first = notices[0]?.message.text ?? description;
  if (!first) return null;
  const title = notices.length > 0 ? t('titleWithCount', { count: notices.length }) : t('title');
  const otherIcon: IconName = notices.length > 0 ? 'lightbulb-outline' : 'text';
  return (
    <NoticeStrip
      icon={pins.length > 0 ? 'pin-outline' : otherIcon}
      title={title}
      text={first}
      plain={notices.length === 0}
      onPress={open}
    />
  );
}
