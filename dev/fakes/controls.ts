import type {
  BiometricResult,
  CameraPermission,
  DevicePlatform,
  LocalFile,
  NfcState,
  PickedFile,
} from '../../src/services/device/types';

export interface FakeSettings {
  os: DevicePlatform['os'];
  timeZone: string;
  nfcState: NfcState;
  hasBiometrics: boolean;
  biometricResult: BiometricResult;
  hasBackCamera: boolean;
  cameraPermission: CameraPermission;
  /** The answer to the permission dialog while `cameraPermission` is `undetermined`. */
  cameraRequestResult: CameraPermission;
  /** The code in front of the camera. An active scanner reports it and resets it to null. */
  scannedCode: string | null;
  /** The file that the picker returns; null cancels the picker. */
  pickedFile: PickedFile | null;
  billingResult: 'success' | 'cancelled' | 'failed';
}

export type FakeEvent =
  | { type: 'sharedText'; message: string; url?: string }
  /** `text` is the response body of a downloaded file. */
  | { type: 'sharedFile'; file: LocalFile; text?: string }
  | { type: 'copiedText'; text: string }
  | { type: 'openedUrl'; url: string }
  | { type: 'openedSmsComposer'; recipient: string; body: string }
  | { type: 'openedAppSettings' }
  | { type: 'openedNfcSettings' }
  | { type: 'promptedBiometrics'; title: string }
  | { type: 'recordedError'; message: string; businessId: string | null }
  | { type: 'hidSplash' };

export interface FakeControls {
  getSettings: () => FakeSettings;
  updateSettings: (changes: Partial<FakeSettings>) => void;
  /** Oldest first. */
  getEvents: () => FakeEvent[];
  recordEvent: (event: FakeEvent) => void;
  /** Calls `listener` after each change of settings or events; returns the unsubscribe function. */
  subscribe: (listener: () => void) => () => void;
}

const DEFAULT_SETTINGS: FakeSettings = {
  os: 'android',
  timeZone: 'Africa/Lagos',
  nfcState: 'on',
  hasBiometrics: false,
  biometricResult: 'success',
  hasBackCamera: true,
  cameraPermission: 'undetermined',
  cameraRequestResult: 'granted',
  scannedCode: null,
  pickedFile: null,
  billingResult: 'success',
};

export function createFakeControls(initialSettings: Partial<FakeSettings>): FakeControls {
  let settings = { ...DEFAULT_SETTINGS, ...initialSettings };
  let events: FakeEvent[] = [];
  const listeners = new Set<() => void>();

  return {
    getSettings: () => settings,
    updateSettings(changes) {
      settings = { ...settings, ...changes };
      listeners.forEach((listener) => listener());
    },
    getEvents: () => events,
    recordEvent(event) {
      events = [...events, event];
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
