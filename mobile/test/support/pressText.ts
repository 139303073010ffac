import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Presses the control that shows `text`, then lets its request and the refetch after it finish. */
export async function pressText(text) {
  fireEvent.press(screen.getByText(text));
  await advanceTime(10);
  await advanceTime(10);
}
