import { conversationEndpoints, type Conversation } from '@hereabouts/contracts';
import type { Api } from '../api/client';
import { isolate } from '../core/text/isolate';
import { t } from '../i18n';
import type { NewConversation } from './requests';

async function memberIdsOf(api: Api, id: string, cursor?: string): Promise<string[]> {
  const page = await api.call(conversationEndpoints.participants, {
    params: { id },
    query: { cursor },
  });
  const ids = page.items.map(member => member.id);
  return page.nextCursor ? [...ids, ...(await memberIdsOf(api, id, page.nextCursor))] : ids;
}

/** How a group that an earlier try created differs from the one asked for, if it does. */
export async function groupDifference(
  api: Api,
  group: Conversation,
  { title, userIds }: NewConversation
): Promise<string | null> {
  const others = (await memberIdsOf(api, group.id)).filter(id => id !== group.me.id);
  const samePeople = others.length === userIds.length && others.every(id => userIds.includes(id));
  if (samePeople && group.title === title) return null;
  const words = samePeople ? 'createdEarlier' : 'createdEarlierWithOthers';
  return t(`people:group.${words}`, { title: isolate(group.title ?? '') });
}
