import { router, useNavigation } from 'expo-router';

/** Closes this screen and no other, so that a double tap does not go back by two. */
export function useGoBack(): () => void {
  const navigation = useNavigation();
  return () => {
    // With the stack as its target, the action pops the route that sent it, and not the top one.
    if (router.canGoBack())
      navigation.dispatch({ type: 'GO_BACK', target: navigation.getState()?.key });
    else router.replace('/');
  };
}
