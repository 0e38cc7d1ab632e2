import type { ComponentType, RefObject } from 'react';
import type { StyleProp, View, ViewStyle } from 'react-native';

/** Secrets in the iOS Keychain or the Android Keystore. */
export interface SecureStorage {
  getSessionToken(): Promise<string | null>;
  setSessionToken(token: string): Promise<void>;
  clearSessionToken(): Promise<void>;
  /** Shows no biometric prompt. */
  hasPin(userId: string): Promise<boolean>;
  /** Resolves to null if no PIN is stored, or the biometric prompt is cancelled or fails. */
  getPin(userId: string, promptTitle: string): Promise<string | null>;
  /** Stores `pin` behind biometrics. Requires the user's consent; Android shows a prompt. */
  setPin(userId: string, pin: string): Promise<void>;
  clearPin(userId: string): Promise<void>;
}

/** Android does not report which sensor is enrolled, so its kind is always `biometrics`. */
export type BiometricSensorKind = 'faceId' | 'touchId' | 'biometrics';
export type BiometricResult = 'success' | 'cancelled' | 'failed';

export interface Biometrics {
  /** Resolves to null if the device has no sensor or nothing is enrolled. */
  getSensorKind(): Promise<BiometricSensorKind | null>;
  showPrompt(promptTitle: string): Promise<BiometricResult>;
}

export type NfcState = 'unsupported' | 'off' | 'on';

export interface Nfc {
  /** Always `unsupported` on iOS. */
  getState(): Promise<NfcState>;
  openSettings(): Promise<void>;
}

/** `undetermined` can be requested; `denied` can only be changed in the system settings. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export interface QrScannerProps {
  isActive: boolean;
  /** Called for every frame that contains a code, so the same `value` repeats. */
  onScan: (value: string) => void;
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera {
  getPermission(): Promise<CameraPermission>;
  requestPermission(): Promise<CameraPermission>;
  hasBackCamera(): Promise<boolean>;
  /** Requires a back camera and the `granted` permission. */
  QrScanner: ComponentType<QrScannerProps>;
}

export interface LocalFile {
  uri: string;
  name: string;
  mimeType: string;
}

/** Dismissing the share sheet is not an error. */
export interface Share {
  shareText(content: { message: string; url?: string }): Promise<void>;
  shareFile(file: LocalFile): Promise<void>;
}

export interface ViewCapture {
  /** Writes a PNG file. The view needs `collapsable={false}` and a background colour. */
  captureView(viewRef: RefObject<View | null>, fileName: string): Promise<LocalFile>;
}

export interface Clipboard {
  copyText(text: string): void;
}

export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** The file's undecoded bytes. */
  contentBase64: string;
}

export type PickFileResult =
  | { status: 'picked'; file: PickedFile }
  | { status: 'tooLarge'; name: string; sizeBytes: number }
  | { status: 'cancelled' };

export interface DownloadRequest {
  /** Absolute URL. */
  url: string;
  sessionToken: string;
  fileName: string;
  mimeType: string;
}

export interface Files {
  /** A file larger than `maxSizeBytes` is not read. */
  pickCsvFile(maxSizeBytes: number): Promise<PickFileResult>;
  /** Writes the response to the cache directory. Rejects with `DownloadError`. */
  downloadFile(request: DownloadRequest): Promise<LocalFile>;
  /** Deletes every downloaded file and captured view. */
  clearDownloads(): Promise<void>;
}

export interface CrashReporter {
  /** Reports a non-fatal error by name and stack; `error.message` is not sent. */
  recordError(error: Error): void;
  setBusinessId(businessId: string | null): void;
}

/** Each method rejects if no installed app handles the request. */
export interface Links {
  openUrl(url: string): Promise<void>;
  openSmsComposer(message: { recipient: string; body: string }): Promise<void>;
  openAppSettings(): Promise<void>;
}

export interface Splash {
  hide(): Promise<void>;
}

export interface DevicePlatform {
  readonly os: 'android' | 'ios';
  /** Label for the signed-in devices list, such as "Google Pixel 8". */
  readonly deviceName: string;
  /** IANA identifier, such as "Africa/Lagos". */
  getTimeZone(): string;
}

export interface Plan {
  id: string;
  name: string;
  /** Localized by the store, such as "$9.99 a month". */
  priceLabel: string;
  features: string[];
}

export interface PlanResult {
  currentPlan: Plan;
  /** Includes `currentPlan`. */
  offeredPlans: Plan[];
}

export interface Billing {
  getPlan(): Promise<PlanResult>;
  /** Resolves with an unchanged `currentPlan` if the user cancels. */
  purchase(planId: string): Promise<PlanResult>;
  restore(): Promise<PlanResult>;
}

/** Everything that the app needs from the phone. The entry point passes an implementation to `App`. */
export interface DeviceServices {
  secureStorage: SecureStorage;
  biometrics: Biometrics;
  nfc: Nfc;
  camera: Camera;
  share: Share;
  viewCapture: ViewCapture;
  clipboard: Clipboard;
  files: Files;
  crashReporter: CrashReporter;
  links: Links;
  splash: Splash;
  platform: DevicePlatform;
  billing?: Billing;
}
