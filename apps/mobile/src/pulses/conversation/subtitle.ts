import type { Conversation } from '@hereabouts/contracts';
import { isWorthSearching } from '../../chat/conversationFacts';
import { t } from '../../i18n';
import { personName } from '../../people/person';

const CHARACTER_WIDTH = 6.2;
/** What the header's buttons and margins take, without and with the one for searching. */
const TAKEN_WIDTH = { plain: 148, searchable: 192 };

/** The fullest wording that leaves my alias whole, in a window `width` wide at normal text size. */
export function subtitleOf(conversation: Conversation, width: number): string {
  const room = width - TAKEN_WIDTH[isWorthSearching(conversation) ? 'searchable' : 'plain'];
  const people = t('pulses:people', { count: conversation.participantCount });
  const name = personName(conversation.me);
  const fitting = [
    t('pulses:conversation.subtitle', { people, name }),
    t('pulses:conversation.shortSubtitle', { people, name }),
  ].find(words => words.length * CHARACTER_WIDTH <= room);
  return fitting ?? t('pulses:conversation.narrowSubtitle', { name });
}
