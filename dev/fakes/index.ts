import type { DeviceServices } from '../../src/services/device/types';
import { createFakeBilling } from './billing';
import { createFakeBiometrics } from './biometrics';
import { createFakeCamera } from './camera';
import { createFakeControls, type FakeControls, type FakeSettings } from './controls';
import { createFakeFiles } from './files';
import { createFakeSecureStorage } from './secureStorage';

export interface FakeServices {
  services: DeviceServices;
  controls: FakeControls;
}

/** Device services for tests and the preview. `controls` sets their results and lists their calls. */
export function createFakeServices(initialSettings: Partial<FakeSettings> = {}): FakeServices {
  const controls = createFakeControls(initialSettings);
  const { getSettings, recordEvent } = controls;
  const biometrics = createFakeBiometrics(controls);
  const textByUri = new Map<string, string>();
  let businessId: string | null = null;

  const services: DeviceServices = {
    secureStorage: createFakeSecureStorage(biometrics),
    biometrics,
    camera: createFakeCamera(controls),
    files: createFakeFiles(controls, textByUri),
    billing: createFakeBilling(controls),
    nfc: {
      getState: async () => (getSettings().os === 'ios' ? 'unsupported' : getSettings().nfcState),
      openSettings: async () => recordEvent({ type: 'openedNfcSettings' }),
    },
    share: {
      shareText: async (content) => recordEvent({ type: 'sharedText', ...content }),
      shareFile: async (file) =>
        recordEvent({ type: 'sharedFile', file, text: textByUri.get(file.uri) }),
    },
    viewCapture: {
      async captureView(viewRef, fileName) {
        if (viewRef.current === null) throw new Error('viewRef is not attached to a view');
        return { uri: `file:///captures/${fileName}`, name: fileName, mimeType: 'image/png' };
      },
    },
    clipboard: { copyText: (text) => recordEvent({ type: 'copiedText', text }) },
    crashReporter: {
      recordError: ({ message }) => recordEvent({ type: 'recordedError', message, businessId }),
      setBusinessId(id) {
        businessId = id;
      },
    },
    links: {
      openUrl: async (url) => recordEvent({ type: 'openedUrl', url }),
      openSmsComposer: async (message) => recordEvent({ type: 'openedSmsComposer', ...message }),
      openAppSettings: async () => recordEvent({ type: 'openedAppSettings' }),
    },
    splash: { hide: async () => recordEvent({ type: 'hidSplash' }) },
    platform: {
      get os() {
        return getSettings().os;
      },
      get deviceName() {
        return getSettings().os === 'ios' ? 'iPhone' : 'Google Pixel 8';
      },
      getTimeZone: () => getSettings().timeZone,
    },
  };

  return { services, controls };
}
