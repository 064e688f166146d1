import { aiEndpoints } from '@hereabouts/contracts';
import type { Conversations } from '../conversations';
import type { AccountHooks } from '../people/accountHooks';
import type { Platform } from '../service/platform';
import { Refusal } from '../platform/refusal';
import type { MessageSearch } from '../search/messageSearch';
import { Allowance } from './allowance';
import { Assistant } from './assistant';
import type { AiProvider } from './provider';
import { SceneReader } from './sceneReader';

export function installAi(
  platform: Platform,
  engine: Conversations,
  accounts: AccountHooks,
  { provider, search }: { provider: AiProvider | undefined; search: MessageSearch }
): Pick<SceneReader, 'addContext'> {
  const { http } = platform;
  const scenes = new SceneReader(platform, search);
  const allowance = new Allowance(platform);
  const configured = provider && new Assistant(platform, { engine, scenes, allowance, provider });

  function assistant(): Assistant {
    if (!configured) throw new Refusal('ai_not_configured');
    return configured;
  }

  http.route(aiEndpoints.drafts, ({ userId, body, signal }) =>
    assistant().drafts(userId, body, signal)
  );
  http.route(aiEndpoints.waiting, ({ userId }) => assistant().waiting(userId));
  http.route(aiEndpoints.catchUp, ({ userId, body, signal }) =>
    assistant().catchUp(userId, body, signal)
  );
  http.route(aiEndpoints.pollOptions, async ({ userId, body, signal }) => ({
    options: await assistant().pollOptions(userId, body, signal),
  }));
  http.route(aiEndpoints.quota, async ({ userId }) => {
    const { remaining, retryAt } = await allowance.quota.balance(userId);
    return { remaining, retryAt: retryAt ? new Date(retryAt).toISOString() : null };
  });
  accounts.deleted.add(({ tx, userId }) => allowance.quota.forget(tx, userId));
  return scenes;
}
