import { useSyncExternalStore, type FormEvent, type ReactElement } from 'react';
import type { PickedFile } from '../../src/services/device/types';
import type { FakeControls, FakeEvent, FakeSettings } from '../fakes/controls';
import { CardControls } from './CardControls';

interface Selector {
  label: string;
  /** The settings that each option applies, by option label. The first match is shown as selected. */
  options: Record<string, Partial<FakeSettings>>;
}

const SELECTORS: Selector[] = [
  { label: 'Platform', options: { Android: { os: 'android' }, iOS: { os: 'ios' } } },
  {
    label: 'NFC',
    options: {
      On: { nfcState: 'on' },
      Off: { nfcState: 'off' },
      None: { nfcState: 'unsupported' },
    },
  },
  {
    label: 'Biometrics',
    options: {
      None: { hasBiometrics: false },
      Succeeds: { hasBiometrics: true, biometricResult: 'success' },
      'Is cancelled': { hasBiometrics: true, biometricResult: 'cancelled' },
      Fails: { hasBiometrics: true, biometricResult: 'failed' },
    },
  },
  {
    label: 'Camera',
    options: {
      'Not asked yet': { hasBackCamera: true, cameraPermission: 'undetermined' },
      Allowed: { hasBackCamera: true, cameraPermission: 'granted' },
      Denied: { hasBackCamera: true, cameraPermission: 'denied' },
      None: { hasBackCamera: false },
    },
  },
];

function findSelectedOption({ options }: Selector, settings: FakeSettings): string | undefined {
  return Object.entries(options).find(([, changes]) =>
    Object.entries(changes).every(([key, value]) => settings[key as keyof FakeSettings] === value),
  )?.[0];
}

async function readPickedFile(file: File): Promise<PickedFile> {
  const bytes = new Uint8Array(await file.arrayBuffer());
  const binaryString = Array.from(bytes, (byte) => String.fromCharCode(byte)).join('');
  return { name: file.name, sizeBytes: file.size, contentBase64: btoa(binaryString) };
}

/** Returns null for an event that sends nothing out of the app. */
function describeEvent(event: FakeEvent): string | null {
  switch (event.type) {
    case 'sharedText':
      return `Shared: ${event.message} ${event.url ?? ''}`;
    case 'sharedFile':
      return `Shared the file ${event.file.name}`;
    case 'copiedText':
      return `Copied: ${event.text}`;
    case 'openedUrl':
      return `Opened: ${event.url}`;
    case 'openedSmsComposer':
      return `SMS to ${event.recipient}: ${event.body}`;
    case 'openedAppSettings':
      return "Opened the app's settings";
    case 'openedNfcSettings':
      return 'Opened the NFC settings';
    default:
      return null;
  }
}

function LastSharedItem({ events }: { events: FakeEvent[] }): ReactElement {
  const description = events.map(describeEvent).filter(Boolean).at(-1);
  const url = description?.match(/https?:\/\/\S+/)?.[0];

  return (
    <section>
      <h3>Last shared item</h3>
      <p>{description ?? 'Nothing yet. Whatever the app shares, copies or opens shows here.'}</p>
      {url && (
        <a href={url} target="_blank" rel="noreferrer">
          Visit this address
        </a>
      )}
    </section>
  );
}

interface DeviceControlsProps {
  controls: FakeControls;
  apiUrl: string;
}

/** The panel beside the preview's phone frame, which sets what the fake device services return. */
export function DeviceControls({ controls, apiUrl }: DeviceControlsProps): ReactElement {
  const settings = useSyncExternalStore(controls.subscribe, controls.getSettings);
  const events = useSyncExternalStore(controls.subscribe, controls.getEvents);

  function submitScannedCode(event: FormEvent<HTMLFormElement>): void {
    event.preventDefault();
    const scannedCode = new FormData(event.currentTarget).get('scannedCode') as string;
    controls.updateSettings({ scannedCode });
  }

  async function selectFile(file: File | undefined): Promise<void> {
    controls.updateSettings({ pickedFile: file ? await readPickedFile(file) : null });
  }

  return (
    <div className="device-controls">
      <h2>Simulated device</h2>

      <div className="device-controls-selectors">
        {SELECTORS.map((selector) => (
          <label key={selector.label}>
            {selector.label}
            <select
              value={findSelectedOption(selector, settings)}
              onChange={({ target }) => controls.updateSettings(selector.options[target.value]!)}
            >
              {Object.keys(selector.options).map((option) => (
                <option key={option}>{option}</option>
              ))}
            </select>
          </label>
        ))}
      </div>

      <CardControls apiUrl={apiUrl} />

      <form onSubmit={submitScannedCode}>
        <label>
          QR code contents
          <input name="scannedCode" required autoComplete="off" />
        </label>
        <button>Hold up</button>
      </form>
      {settings.scannedCode !== null && <p>The code is read when the scanner opens.</p>}

      <label>
        File to pick
        <input type="file" onChange={({ target }) => void selectFile(target.files?.[0])} />
      </label>

      <LastSharedItem events={events} />

      <section>
        <h3>Server</h3>
        <a href={`${apiUrl}/dev`} target="_blank" rel="noreferrer">
          Dev console: inbox, test logins and clock
        </a>
      </section>
    </div>
  );
}
