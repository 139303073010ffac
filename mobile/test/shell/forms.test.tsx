import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, ScrollView, View } from 'react-native';

import { useSessionStore } from '@/state/sessionStore';

import { advanceTime, apiMock, renderApp, TEST_MEMBER } from '../support/renderApp';
import { fillFields, pressButton } from '../support/userActions';

const DISCARD_TITLE = 'Discard your changes?';

const backListeners = new Set();

jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
  backListeners.add(listener);
  return { remove: () => backListeners.delete(listener) };
});

/** Like Android, calls the newest listener first, until one returns true. */
async function pressHardwareBack() {
  await act(async () => [...backListeners].reverse().some((listener) => listener()));
  await advanceTime(10);
}

async function enterUnsavedName() {
  await renderApp('ChangeName', { member: TEST_MEMBER });
  await fillFields({ Name: 'Unsaved Name' });
}

function mockSlowSave() {
  apiMock
    .onPatch('/me')
    .reply(() => new Promise((resolve) => setTimeout(resolve, 1000, [200, TEST_MEMBER])));
}

describe('the discard prompt', () => {
  it('is skipped for an unchanged form', async () => {
    await renderApp('ChangeName', { member: TEST_MEMBER });

    await pressHardwareBack();

    expect(screen.queryByText(DISCARD_TITLE)).not.toBeOnTheScreen();
    expect(screen.queryByText('Save name')).not.toBeOnTheScreen();
  });

  it('hides the form from screen readers', async () => {
    await enterUnsavedName();

    await pressHardwareBack();

    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
    expect(screen.queryByText('Save name')).not.toBeOnTheScreen();
  });

  it.each([
    ['"Keep editing"', () => pressButton('Keep editing')],
    ['the back button', pressHardwareBack],
  ])('keeps the text after %s', async (_description, dismissPrompt) => {
    await enterUnsavedName();
    await pressHardwareBack();

    await dismissPrompt();

    expect(screen.getByDisplayValue('Unsaved Name')).toBeOnTheScreen();
  });

  it('closes the form after "Discard"', async () => {
    await enterUnsavedName();
    await pressHardwareBack();

    await pressButton('Discard');

    expect(screen.queryByText('Save name', { includeHiddenElements: true })).toBeNull();
  });

  it('closes when a save that was in flight succeeds', async () => {
    mockSlowSave();
    await enterUnsavedName();
    await pressButton('Save name');
    await pressHardwareBack();
    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();

    await advanceTime(1000);

    expect(screen.queryByText(DISCARD_TITLE)).not.toBeOnTheScreen();
  });
});

it('sends one request for two taps in the same frame', async () => {
  mockSlowSave();
  await enterUnsavedName();
  const button = screen.getByText('Save name');

  await act(async () => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await advanceTime(1000);

  expect(apiMock.history.patch).toHaveLength(1);
});

it('keeps the session and the text, and offers Retry, after the 15 s timeout', async () => {
  apiMock.onPatch('/me').timeout();
  await enterUnsavedName();

  await pressButton('Save name');

  expect(apiMock.history.patch[0].timeout).toBe(15_000);
  expect(screen.getByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.getByDisplayValue('Unsaved Name')).toBeOnTheScreen();
  expect(useSessionStore.getState().session).not.toBeNull();
});

it('scrolls to just above the topmost invalid field', async () => {
  await renderApp('ChangePassword', { member: TEST_MEMBER });
  View.prototype.measureLayout
    .mockImplementationOnce((_ancestor, onSuccess) => onSuccess(0, 900))
    .mockImplementationOnce((_ancestor, onSuccess) => onSuccess(0, 700));

  await pressButton('Save password');

  expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 688, animated: false });
});
