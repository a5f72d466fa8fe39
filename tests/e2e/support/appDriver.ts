import { expect, type Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { FakeServices } from '@/dev/fakes';
import type { NetworkState } from '@/src/services/network';

interface OpenOptions {
  /** Start time of the page's clock, which keeps running. Give it a UTC offset. */
  now?: string;
}

export class AppDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  /** Opens a fresh install on its first screen. */
  async open({ now }: OpenOptions = {}): Promise<void> {
    if (now) await this.page.clock.install({ time: now });
    await this.page.goto('/');
    await this.waitForFirstScreen();
  }

  /** Opens a fresh install, downloads the catalog, and waits for the Bulls list. */
  async openWithCatalog(options?: OpenOptions): Promise<void> {
    await this.open(options);
    await this.downloadCatalog();
  }

  /** Downloads the catalog from the first screen. */
  async downloadCatalog(): Promise<void> {
    await this.page.getByRole('button', { name: this.t('catalog.download') }).click();
    await expect(this.page.getByPlaceholder(this.t('bulls.searchPlaceholder'))).toBeVisible({
      timeout: 60_000,
    });
  }

  /** Reloads the page. Only databases, files and a granted notification permission persist. */
  async restart(): Promise<void> {
    await this.page.reload();
    await this.waitForFirstScreen();
  }

  /** Erases all stored data and opens the first screen, as on a new phone. */
  async reinstall(): Promise<void> {
    const { origin } = new URL(this.page.url());
    await this.page.goto('about:blank');
    const session = await this.page.context().newCDPSession(this.page);
    await session.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
    await this.open();
  }

  /** Changes the state that the app sees. Use `server.stop()` to make requests fail too. */
  async setNetworkState(state: NetworkState): Promise<void> {
    await this.callFakes((fakes, newState) => fakes.network.setState(newState), state);
  }

  /** Runs `callback` in the page, so it can use `argument` but no other variable of the test. */
  async callFakes<Result, Argument>(
    callback: (fakes: FakeServices, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Result> {
    const fakes = await this.page.evaluateHandle(() => globalThis.sirebookFakes);
    return fakes.evaluate<Result, unknown>(
      callback as (fakes: FakeServices, argument: unknown) => Result,
      argument,
    );
  }

  private async waitForFirstScreen(): Promise<void> {
    await expect(this.page.getByRole('button').first()).toBeVisible({ timeout: 60_000 });
  }
}
