import type { ReactNode } from 'react';
import { Banner } from '../ui';

export function ApprovalNotice(): ReactNode {
  return (
    <Banner
      icon="how-to-reg"
      tone="info"
      title="This needs approval"
      message="We’ll ask your approvers. Nothing is sent until one of them agrees."
    />
  );
}
