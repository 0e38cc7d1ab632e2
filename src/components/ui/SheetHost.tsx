import { PortalProvider } from '@gorhom/portal';
import {
  createContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { StyleSheet, View } from 'react-native';
import { useRequiredContext } from '../../hooks/useRequiredContext';

const OpenCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws the sheets of `children` above them, and hides `children` from TalkBack meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactNode {
  const [openCount, setOpenCount] = useState(0);
  return (
    <OpenCountContext value={setOpenCount}>
      <PortalProvider>
        <View
          collapsable={false}
          importantForAccessibility={openCount > 0 ? 'no-hide-descendants' : 'auto'}
          style={styles.content}
        >
          {children}
        </View>
      </PortalProvider>
    </OpenCountContext>
  );
}

/** Counts the calling sheet in its `SheetHost` while `isOpen`. */
export function useSheetRegistration(isOpen: boolean): void {
  const setOpenCount = useRequiredContext(OpenCountContext, 'OpenCountContext');
  useEffect(() => {
    if (!isOpen) return;
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [isOpen, setOpenCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });
