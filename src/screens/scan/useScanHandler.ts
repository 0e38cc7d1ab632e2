import { useRef, useState } from 'react';
import {
  useAppNavigation,
  useBusiness,
  useDeviceServices,
  usePermissions,
  useReference,
  useToast,
} from '../../hooks';
import { useActivateTerminal } from '../../hooks/useTerminals';
import { getErrorMessage } from '../../services/api';
import { parseScannedCode, type ScannedCode } from './scannedCode';

/** Why a code opened nothing. */
export interface ScanNotice {
  title: string;
  message: string;
  /** The code's contents, for the user to read or copy. */
  text?: string;
}

interface ScanHandler {
  handleScan: (value: string) => Promise<void>;
  /** True from a scan until `resume`. */
  isPaused: boolean;
  notice: ScanNotice | null;
  resume: () => void;
}

export function useScanHandler(): ScanHandler {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const ownHandle = useBusiness().handle;
  const { links } = useDeviceServices();
  const { hasPermission } = usePermissions();
  const { publicUrl } = useReference();
  const activation = useActivateTerminal();
  const [notice, setNotice] = useState<ScanNotice | null>(null);
  const [isPaused, setIsPaused] = useState(false);
  // The camera reports a code on every frame, also before the next render pauses it.
  const isPausedRef = useRef(false);

  function setPaused(value: boolean): void {
    isPausedRef.current = value;
    setIsPaused(value);
  }

  function startTransfer(handle: string): ScanNotice | void {
    if (handle === ownHandle)
      return {
        title: 'This is your own code',
        message: 'Show it to a business that wants to pay you.',
      };
    if (!hasPermission('transfer.create'))
      return {
        title: `Code of @${handle}`,
        message: 'Your role can’t send money. Ask an owner or admin.',
      };
    navigation.replace('Transfer', { handle });
  }

  async function activateTerminal(serial: string): Promise<ScanNotice | void> {
    const title = 'Terminal not activated';
    if (!hasPermission('terminal.request'))
      return { title, message: 'Your role can’t activate terminals. Ask an owner or admin.' };
    try {
      const { id } = await activation.mutateAsync(serial);
      showToast('Terminal activated');
      navigation.popTo('TerminalDetail', { terminalId: id });
    } catch (error) {
      return { title, message: getErrorMessage(error) };
    }
  }

  async function openPayUrl(url: string): Promise<ScanNotice | void> {
    try {
      await links.openUrl(url);
      navigation.goBack();
    } catch {
      const message = 'Copy the link and open it in a browser.';
      return { title: 'We couldn’t open this payment page', message, text: url };
    }
  }

  async function openCode(code: ScannedCode): Promise<ScanNotice | void> {
    switch (code.type) {
      case 'business':
        return startTransfer(code.handle);
      case 'terminal':
        return activateTerminal(code.serial);
      case 'payUrl':
        return openPayUrl(code.url);
      case 'text':
        return {
          title: 'Not a Tillwell code',
          message: 'We haven’t opened it. This is what it says:',
          text: code.text,
        };
    }
  }

  async function handleScan(value: string): Promise<void> {
    if (isPausedRef.current) return;
    setPaused(true);
    setNotice((await openCode(parseScannedCode(value, publicUrl))) ?? null);
  }

  function resume(): void {
    setNotice(null);
    setPaused(false);
  }

  return { handleScan, isPaused, notice, resume };
}
