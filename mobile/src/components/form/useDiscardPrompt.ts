import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef } from 'react';

import {
  type Confirmation,
  dismissConfirmation,
  requestConfirmation,
} from '@/state/confirmationStore';

/** While `isEnabled`, asks before the screen is removed, unless `isSaved` then returns true. */
export function useDiscardPrompt(isEnabled: boolean, isSaved: () => boolean): void {
  const navigation = useNavigation();
  const prompt = useRef<Confirmation>(null);

  usePreventRemove(isEnabled, ({ data }) => {
    const leaveScreen = (): void => navigation.dispatch(data.action);
    if (isSaved()) return leaveScreen();
    prompt.current = {
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      dismissLabel: 'Keep editing',
      onConfirm: leaveScreen,
    };
    requestConfirmation(prompt.current);
  });

  // A save that was in flight can close the screen while the prompt is open.
  useEffect(() => () => dismissConfirmation(prompt.current), []);
}
