import { useNavigation } from '@react-navigation/native';

import { showToast } from '@/state/toastStore';

/** Returns a function that shows `toastMessage` and goes back, unless the user has already left. */
export function useCloseScreen(): (toastMessage: string) => void {
  const navigation = useNavigation();

  return (toastMessage) => {
    showToast(toastMessage);
    if (navigation.isFocused()) navigation.goBack();
  };
}
