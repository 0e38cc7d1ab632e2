import type { FakeControls, FakeSettings } from './controls';

declare global {
  /** Initial settings of the preview's fakes, set by Playwright before the page's scripts run. */
  var fakeDeviceSettings: Partial<FakeSettings> | undefined;
  /** Controls of the preview's fakes, for Playwright's `page.evaluate`. */
  var fakeDevice: FakeControls;
}
