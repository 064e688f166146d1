import { arrivals, meetInterests, type MessageOf } from '@hereabouts/contracts';
import { listOf, senderName } from '../../chat/wording';
import { isolate } from '../../core/text/isolate';
import { formatTime } from '../../core/text/time';
import { t } from '../../i18n';

export function describeMeetLine(message: MessageOf<'system'>): string | undefined {
  const { system, text } = message;
  const name = isolate(senderName(message));
  const arrival = arrivals.find(one => system?.event === `meet.${one}`);
  if (arrival) {
    const news = t(`meet:arrivals.${arrival}.${message.mine ? 'mine' : 'theirs'}`, { name });
    return `${news} · ${formatTime(message.createdAt)}`;
  }
  switch (system?.event) {
    case 'meet.matched': {
      const shared = meetInterests.filter(interest => system.values.includes(interest));
      const interests = listOf(shared.map(one => t(`meet:interests.${one}`).toLowerCase()));
      return interests ? t('meet:lines.likes', { interests }) : t('meet:lines.matched');
    }
    case 'meet.proposed':
      return t('meet:lines.proposed', { name, place: text ?? '' });
    case 'meet.confirmed':
      return t('meet:lines.confirmed', { name });
    case 'meet.cancelled':
      return t('meet:lines.cancelled', { name });
    case 'meet.kept':
      return t('meet:lines.kept');
    default:
      return undefined;
  }
}
