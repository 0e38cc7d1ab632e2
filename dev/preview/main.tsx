import { createPortal } from 'react-dom';
import { createRoot } from 'react-dom/client';
import { App } from '../../App';
import { createFakeServices } from '../fakes';
import { DeviceControls } from './DeviceControls';

/** Defined by vite.config.mts. */
declare const TILLWELL_API_URL: string;

const MIN_FRAMED_WINDOW_WIDTH = 720;

const root = createRoot(document.getElementById('root')!);
const isInsideFrame = window.parent !== window;

/** The app runs in an iframe, so that its window size and its modals are those of the phone. */
function renderPhoneFrame(): void {
  root.render(
    <div className="desk">
      <iframe className="phone" title="Tillwell" src={location.href} />
      <aside id="device-controls" />
    </div>,
  );
}

function renderApp(): void {
  const { services, controls } = createFakeServices(globalThis.fakeDeviceSettings);
  globalThis.fakeDevice = controls;
  document.body.classList.toggle('framed', isInsideFrame);
  const controlsContainer = window.parent.document.getElementById('device-controls');
  root.render(
    <>
      <App services={services} apiUrl={TILLWELL_API_URL} />
      {controlsContainer &&
        createPortal(
          <DeviceControls controls={controls} apiUrl={TILLWELL_API_URL} />,
          controlsContainer,
        )}
    </>,
  );
}

if (!isInsideFrame && window.innerWidth >= MIN_FRAMED_WINDOW_WIDTH) renderPhoneFrame();
else renderApp();
