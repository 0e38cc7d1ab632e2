// The real sheet opens and closes from layout events, which the test renderer does not send, and
// the library's own mock shows a modal's content even while it is closed.
import { useImperativeHandle, useState, type ReactNode, type Ref } from 'react';
import { View } from 'react-native';

interface BottomSheetModalProps {
  ref: Ref<{ present: () => void; dismiss: () => void }>;
  children: ReactNode;
}

export function BottomSheetModal({ ref, children }: BottomSheetModalProps): ReactNode {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => setIsPresented(false),
  }));
  return isPresented && children;
}

export function BottomSheetModalProvider({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export const BottomSheetScrollView = View;
