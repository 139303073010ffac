import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';

const AUTH_SCREEN_NAMES: string[] = [
  'SignIn',
  'SignUp',
  'Apply',
  'ForgotPassword',
  'ResetPassword',
  'VerifyEmail',
];

/**
 * Returns a function that closes the authentication screens, and opens `nextScreen` if given. The
 * screen that opened them keeps its route key, so it stays mounted with its state.
 */
export function useCloseAuthScreens(): (nextScreen?: 'VerifyEmail') => void {
  const navigation = useNavigation();
  const ownRouteKey = useRoute().key;

  return (nextScreen) => {
    // A request can succeed after the user has left the screen that sent it.
    if (!navigation.getState()?.routes.some(({ key }) => key === ownRouteKey)) return;

    navigation.dispatch((state) => {
      const routes = [
        ...state.routes.filter(({ name }) => !AUTH_SCREEN_NAMES.includes(name)),
        ...(nextScreen ? [{ name: nextScreen }] : []),
      ];
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
  };
}
