import { showToast } from '@/state/toastStore';

import { useGoBack } from './useGoBack';

/** Returns a function that shows `toastMessage` and goes back, unless the user has already left. */
export function useCloseScreen(): (toastMessage: string) => void {
  const goBack = useGoBack();

  return (toastMessage) => {
    showToast(toastMessage);
    goBack();
  };
}
