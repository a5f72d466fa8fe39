import { screen, waitFor } from '@testing-library/react-native';

import { enterText, getListedTexts, openTab, pressButton, renderApp } from '../support/renderApp';

test('check 10: using 12 of 10 straws is refused, and using 3 leaves 7', async () => {
  await renderApp({ state: 'skipped' });
  await openTab('tanks');
  await pressButton('Add tank');
  await enterText('Name', 'Barn tank');
  await pressButton('Save tank');
  await pressButton(/Barn tank/);
  await pressButton('Add straws');
  await enterText('Bull', 'Old Red');
  await enterText('Straws', '10');
  await pressButton('Add to tank');

  await pressButton(/^Use straws: Old Red/);
  await enterText('Straws', '12');
  await pressButton('Use straws');
  expect(screen.getByText('Only 10 straws left.')).toBeOnTheScreen();
  expect(getListedTexts('line-count')).toEqual(['10']);

  await enterText('Straws', '3');
  await pressButton('Use 3 straws');
  await waitFor(() => expect(getListedTexts('line-count')).toEqual(['7']));
});
