import type { ReactNode } from 'react';
import { Screen } from '../../components/common';
import { HomeHeader } from './HomeHeader';
import { QuickActions } from './QuickActions';

export default function HomeScreen(): ReactNode {
  return (
    <Screen header={<HomeHeader />}>
      <QuickActions />
    </Screen>
  );
}
