import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Presses `element`, then lets its request, and the refetch after it, finish. */
async function pressElement(element) {
  fireEvent.press(element);
  await advanceTime(50);
  await advanceTime(50);
}

export function pressText(text) {
  return pressElement(screen.getByText(text));
}

/** Of several matches it presses the last, which is the one in an open dialog. */
export function pressControl(role, name) {
  return pressElement(screen.getAllByRole(role, { name }).at(-1));
}

export function pressButton(name) {
  return pressControl('button', name);
}

export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
    await advanceTime(10);
  }
}
