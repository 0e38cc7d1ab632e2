import { getApps } from '@react-native-firebase/app';
import { getCrashlytics, recordError, setAttribute } from '@react-native-firebase/crashlytics';
import { createCrashReporter } from './crashReporter';

jest.mock('@react-native-firebase/app', () => ({ getApps: jest.fn() }));
jest.mock('@react-native-firebase/crashlytics', () => ({
  getCrashlytics: jest.fn(),
  recordError: jest.fn(),
  setAttribute: jest.fn(),
}));

const crashlytics = {};

function getReportedError(error: Error) {
  createCrashReporter().recordError(error);
  return jest.mocked(recordError).mock.calls[0]?.[1];
}

beforeEach(() => {
  jest.resetAllMocks();
  (getApps as jest.Mock).mockReturnValue([{ name: '[DEFAULT]' }]);
  (getCrashlytics as jest.Mock).mockReturnValue(crashlytics);
});

it('does not call Crashlytics in a build without Firebase configuration', () => {
  (getApps as jest.Mock).mockReturnValue([]);
  createCrashReporter().recordError(new Error('failure'));
  expect(getCrashlytics).not.toHaveBeenCalled();
  expect(recordError).not.toHaveBeenCalled();
});

it("replaces an error's message with its name", () => {
  const reportedError = getReportedError(new TypeError('No customer efua@example.com'));
  expect(reportedError?.message).toBe('TypeError');
  expect(reportedError?.stack).not.toContain('efua@example.com');
});

it("removes an uncaught error's message in a release build", () => {
  const debugFlag = jest.replaceProperty(
    globalThis as never as { __DEV__: boolean },
    '__DEV__',
    false,
  );
  const originalHandler = ErrorUtils.getGlobalHandler();
  const crashlyticsHandler = jest.fn();
  ErrorUtils.setGlobalHandler(crashlyticsHandler);
  createCrashReporter();

  ErrorUtils.getGlobalHandler()(new TypeError('No customer efua@example.com'), true);
  ErrorUtils.setGlobalHandler(originalHandler);
  debugFlag.restore();

  expect(crashlyticsHandler).toHaveBeenCalledWith(new Error('TypeError'), true);
});

it("keeps an error's stack frames", () => {
  const error = new Error('failure');
  error.stack = 'Error: failure\n    at saveInvoice (index.bundle:1:42)';
  expect(getReportedError(error)?.stack).toBe('Error\n    at saveInvoice (index.bundle:1:42)');
});

it.each([
  ['business-1', 'business-1'],
  [null, ''],
])('stores business id %p as custom key value %p', (businessId, expectedValue) => {
  createCrashReporter().setBusinessId(businessId);
  expect(setAttribute).toHaveBeenCalledWith(crashlytics, 'business_id', expectedValue);
});
