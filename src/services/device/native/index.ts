import Clipboard from '@react-native-clipboard/clipboard';
import BootSplash from 'react-native-bootsplash';
import type { DeviceServices } from '../types';
import { biometrics } from './biometrics';
import { camera } from './camera';
import { createCrashReporter } from './crashReporter';
import { files } from './files';
import { links } from './links';
import { nfc } from './nfc';
import { platform } from './platform';
import { secureStorage } from './secureStorage';
import { share } from './share';
import { viewCapture } from './viewCapture';

/** Has no `billing`, because no subscription vendor is integrated. */
export function createNativeServices(): DeviceServices {
  return {
    crashReporter: createCrashReporter(),
    secureStorage,
    biometrics,
    nfc,
    camera,
    share,
    viewCapture,
    files,
    links,
    platform,
    clipboard: { copyText: (text) => Clipboard.setString(text) },
    splash: { hide: () => BootSplash.hide({ fade: true }) },
  };
}
