import type {
  NavigationAction,
  Route,
  Router,
  StackNavigationState,
} from '@react-navigation/native';
import type { Routes } from '../routes';

type StackRouter<Action extends NavigationAction> = Router<StackNavigationState<Routes>, Action>;

function conversationOf(route: Route<string> | undefined): string | undefined {
  if (route?.name !== 'Conversation') return undefined;
  return (route.params as Routes['Conversation']).conversationId;
}

/**
 * Whatever would open a conversation a second time goes back to its screen instead. The library's
 * `getId` would leave that screen's Info beneath it, and does nothing for `replace`.
 */
export function oneScreenPerConversation<Action extends NavigationAction>(
  router: StackRouter<Action>
): Partial<StackRouter<Action>> {
  return {
    getStateForAction(state, action, options) {
      const next = router.getStateForAction(state, action, options);
      if (next?.stale !== false) return next;
      const opened = next.routes[next.index];
      const id = conversationOf(opened);
      const earlier = id && next.routes.find(route => conversationOf(route) === id);
      if (!earlier || earlier === opened) return next;
      const index = next.routes.indexOf(earlier);
      const routes = [...next.routes.slice(0, index), { ...earlier, params: opened?.params }];
      return { ...next, index, routes };
    },
  };
}
