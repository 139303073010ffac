import type { InitialState } from '@react-navigation/native';

const TAB_NAMES = ['Home', 'Events', 'Sky', 'Community', 'Profile'];

/** Returns the navigation state that opens the app on the tab or detail screen `name`. */
export function createNavigationState(name: string, params?: object): InitialState {
  if (TAB_NAMES.includes(name))
    return { routes: [{ name: 'Tabs', state: { routes: [{ name }] } }] };
  return { index: 1, routes: [{ name: 'Tabs' }, { name, params }] };
}
