import { screen } from '@testing-library/react-native';
import { pressButton, renderApp } from '../support/appActions.js';

test('an empty History says how to start', async () => {
  await renderApp();

  await pressButton('ইতিহাস');

  expect(screen.getByRole('button', { name: 'কাজ শুরু করুন' })).toBeOnTheScreen();
});
