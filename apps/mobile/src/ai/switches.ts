import { AI_SWITCHES, isAiOn, type AiAction } from '@hereabouts/contracts';
import { useMe } from '../auth/me';
import { useAbout } from '../core/services/useAbout';

export const AI_ACTIONS = Object.keys(AI_SWITCHES) as AiAction[];

export function useServerHasAi(): boolean {
  return useAbout().data?.aiAvailable ?? false;
}

/** Whether to show an action's buttons: the server has a model, and I have the action on. */
export function useAiOffered(action: AiAction): boolean {
  const me = useMe();
  return useServerHasAi() && isAiOn(me, action);
}
