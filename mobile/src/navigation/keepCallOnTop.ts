import type {
  NavigationAction,
  ParamListBase,
  Router,
  StackNavigationState,
} from '@react-navigation/native';

type Stack = StackNavigationState<ParamListBase>;

/**
 * A call can ring over a screen that is waiting for a reply. When that screen then goes back or on,
 * it does so beneath the call, which would otherwise be covered or hung up.
 */
export function keepCallOnTop<Action extends NavigationAction>(
  router: Router<Stack, Action>,
): Partial<Router<Stack, Action>> {
  return {
    getStateForAction(state, action, options) {
      const top = state.routes[state.index];
      const beneath = {...state, routes: state.routes.slice(0, -1), index: state.index - 1};
      if (top?.name !== 'Call' || !action.source || action.source === top.key)
        return router.getStateForAction(state, action, options);
      const next = router.getStateForAction(beneath, action, options);
      if (!next) return null;
      const moved = router.getRehydratedState(next, options);
      return {...moved, routes: [...moved.routes, top], index: moved.routes.length};
    },
  };
}
