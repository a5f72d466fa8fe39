import { act, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';

import { showNotice } from '@/src/hooks/notices';
import { requestConfirmation } from '@/src/stores/confirmation';
import { pressButton, renderApp } from '@/tests/support/renderApp';

const SEARCH_PLACEHOLDER = 'Name, code or reg. no.';

async function openSheet() {
  await pressButton(/^Filter/);
  await screen.findByRole('heading', { name: /^Filter/ });
}

function openDialog() {
  act(() => void requestConfirmation({ title: 'Delete?', message: '', confirmLabel: 'Delete' }));
}

describe('Overlay', () => {
  test('hides the screen from screen readers until the sheet closes', async () => {
    await renderApp();

    await openSheet();
    expect(screen.queryByPlaceholderText(SEARCH_PLACEHOLDER)).toBeNull();

    await pressButton('Close');
    expect(await screen.findByPlaceholderText(SEARCH_PLACEHOLDER)).toBeOnTheScreen();
  });

  test('hides a sheet from screen readers while a dialog covers it', async () => {
    await renderApp();
    await openSheet();

    openDialog();

    expect(screen.getByRole('heading')).toHaveTextContent('Delete?');
  });

  test('dismisses the keyboard, which would cover the buttons of a dialog', async () => {
    await renderApp();
    const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();

    openDialog();

    expect(dismissKeyboard).toHaveBeenCalledTimes(1);
  });

  test('hides the current notice on opening', async () => {
    await renderApp();
    act(() => showNotice('Saved.'));
    expect(screen.getByText('Saved.')).toBeOnTheScreen();

    openDialog();

    expect(screen.queryByText('Saved.')).toBeNull();
  });

  test('hides a sheet when a tapped notification opens another screen', async () => {
    const { services } = await renderApp();
    await openSheet();

    act(() => services.push.openMessage({ type: 'news' }));

    expect(await screen.findByRole('heading', { name: 'News' })).toBeOnTheScreen();
    expect(screen.queryByRole('heading', { name: /^Filter/ })).toBeNull();
  });
});
