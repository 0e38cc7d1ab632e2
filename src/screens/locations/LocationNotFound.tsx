import type { ReactNode } from 'react';
import { EmptyState } from '../../components/common';

export function LocationNotFound(): ReactNode {
  return (
    <EmptyState
      icon="search-off"
      tone="info"
      title="This location was deleted"
      message="Its payments are still in Transactions."
    />
  );
}
