import { useDeviceServices } from './useDeviceServices';
import { useToast } from './useToast';

/** The returned function copies `text` and shows the toast "`label` copied". */
export function useCopyText(): (text: string, label: string) => void {
  const { clipboard } = useDeviceServices();
  const showToast = useToast();
  return (text, label) => {
    clipboard.copyText(text);
    showToast(`${label} copied`);
  };
}
