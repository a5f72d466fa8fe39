import {
  enterText,
  getListedBullNames,
  pressButton,
  pressOption,
  renderApp,
} from '../support/renderApp';

test('check 2: offline, a name search sorted by an index lists the highest value first', async () => {
  await renderApp({
    prepare: ({ services, server }) => {
      services.network.setState('offline');
      server.setFault('*', { type: 'refuse' });
    },
  });

  await enterText('Name, code or reg. no.', 'cedar');
  await pressButton('Sort by Name');
  await pressOption(/Beef Value/);

  expect(getListedBullNames()).toEqual(['Cedar Rim Surveyor', 'Cedar Rim Landmark']);
});
