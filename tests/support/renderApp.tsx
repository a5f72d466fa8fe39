import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, type AppStateStatus, StyleSheet } from 'react-native';

import { App } from '@/app/App';
import type { TabName } from '@/app/navigation/types';
import type { Catalog } from '@/contract/catalog';
import { createFakeServices, type FakeServices } from '@/dev/fakes';
import { createNodeDatabaseService } from '@/dev/fakes/node/database';
import { createNodeFileService } from '@/dev/fakes/node/files';
import { type Databases, openDatabases } from '@/src/db/openDatabases';
import { hasSkippedFirstRunEntry } from '@/src/db/settings';
import { updateCatalog } from '@/src/sync/updateCatalog';

import { startTestStubServer } from './stubServer';
import { createTemporaryDirectory } from './temporaryDirectory';
import { buildSampleCatalog } from '../factories/catalog';

interface RenderAppOptions {
  /** The catalog on the stub server. */
  catalog?: Catalog;
  /** `installed` has the catalog, `skipped` left the first run without it, `fresh` is a new install. */
  state?: 'installed' | 'skipped' | 'fresh';
  /** Runs before the launch, to store data and set up the fakes and the server. */
  prepare?: (
    context: Databases & { services: FakeServices; server: TestServer; directory: string },
  ) => unknown;
}

type TestServer = Awaited<ReturnType<typeof startTestStubServer>>;

async function launchApp(services: FakeServices) {
  jest.requireMock('zustand').resetStores();
  render(<App services={services} />);
  await screen.findAllByRole('heading');
}

/** Launches the whole app on real SQLite files, the device fakes and a stub server. */
export async function renderApp(options: RenderAppOptions = {}) {
  const { catalog = buildSampleCatalog(), state = 'installed', prepare } = options;
  const directory = createTemporaryDirectory();
  const server = await startTestStubServer({ catalog });
  const services = createFakeServices({
    serverUrl: server.url,
    database: createNodeDatabaseService(directory),
    files: createNodeFileService(directory),
  });

  const databases = await openDatabases(services.database);
  if (state === 'installed') {
    const { signal } = new AbortController();
    await updateCatalog({ ...services, ...databases, signal, onProgress: () => undefined });
  }
  if (state === 'skipped') await hasSkippedFirstRunEntry.write(databases.userDatabase, true);
  await prepare?.({ ...databases, services, server, directory });

  await launchApp(services);
  return {
    ...databases,
    directory,
    services,
    server,
    restartApp: async () => {
      screen.unmount();
      await launchApp(services);
    },
  };
}

export async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function pressOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function enterText(label: string | RegExp, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** `text` is `yyyy-MM-dd`, `HH:mm` or `yyyy-MM-dd HH:mm`, depending on the field's mode. */
export async function pickDate(label: string | RegExp, text: string) {
  await pressButton(label);
  fireEvent.changeText(await screen.findByTestId('date-picker-input'), text);
  await pressButton('Done');
}

export async function openTab(name: TabName) {
  fireEvent.press(await screen.findByTestId(`tab-${name}`));
}

export async function openSettings() {
  await openTab('more');
  await pressButton(/^Settings/);
}

type Element = ReturnType<typeof screen.getByTestId>;

function getListCellTop(element: Element | null): number {
  if (!element) return 0;
  return StyleSheet.flatten(element.props.style)?.top ?? getListCellTop(element.parent);
}

function isOnInactiveScreen(element: Element | null): boolean {
  if (!element || element.props.testID === 'overlay-background') return false;
  return element.props['aria-hidden'] === true || isOnInactiveScreen(element.parent);
}

/**
 * Reads the active screen's list, also while a sheet covers it. FlashList recycles its cells, so
 * their position, not their order in the tree, is the list order.
 */
export function getListedTexts(testID: string) {
  return screen
    .queryAllByTestId(testID, { includeHiddenElements: true })
    .filter((element) => !isOnInactiveScreen(element))
    .sort((left, right) => getListCellTop(left) - getListCellTop(right))
    .map((element) => element.props.children);
}

export function getListedBullNames() {
  return getListedTexts('bull-name');
}

export function returnToForeground() {
  const emitState = (state: AppStateStatus) =>
    jest
      .mocked(AppState.addEventListener)
      .mock.calls.forEach(([event, listener]) => event === 'change' && listener(state));
  act(() => emitState('background'));
  act(() => emitState('active'));
}
