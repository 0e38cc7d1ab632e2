import type { ReactNode } from 'react';
import { useReference } from '../../hooks';
import { Banner } from '../ui';

/** Renders nothing while the server has a payment provider. */
export function RailUnavailableBanner(): ReactNode {
  if (useReference().isRailAvailable) return null;
  return (
    <Banner
      icon="info"
      title="Payments aren’t available yet"
      message="No payment provider is connected, so no money can move."
    />
  );
}
