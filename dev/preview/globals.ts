import type { FakeServices } from '../fakes';

export interface PreviewSettings {
  serverUrl: string;
  pushGatewayUrl?: string;
  /** The phone's text size setting. In a browser, add `?fontScale=2` to the address instead. */
  fontScale?: number;
}

declare global {
  /** Set by a test before the bundle loads, so that one export works with any server. */
  var sirebookSettings: PreviewSettings | undefined;
  /** The running app's fakes, for tests and the browser console. */
  var sirebookFakes: FakeServices;
}
