// The real sheet needs layout events, which the test renderer does not send.
import type { ReactNode } from 'react';
import { View } from 'react-native';

export default function BottomSheet({ children }: { children: ReactNode }): ReactNode {
  return children;
}

export const BottomSheetScrollView = View;
