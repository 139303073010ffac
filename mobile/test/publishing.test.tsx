import { screen } from '@testing-library/react-native';

import { renderApp } from './support/renderApp';

it('shows tonight at Imphal when every request fails', async () => {
  await renderApp('Home');

  expect(screen.getByText(/^Dark from 17:38, and moonless after 22:2\d\.$/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Moon: First quarter. About 44% lit')).toBeOnTheScreen();
  expect(screen.queryByText(/clear|cloud/i)).not.toBeOnTheScreen();
});
