import type { ReactNode } from 'react';
import { Banner } from '../../components/ui';
import { useAppNavigation } from '../../hooks';
import { formatCount } from '../../utils/text';

export function ApprovalsBanner({ requestCount }: { requestCount: number }): ReactNode {
  const navigation = useAppNavigation();
  if (requestCount === 0) return null;
  return (
    <Banner
      icon="how-to-reg"
      tone="info"
      title={`${formatCount(requestCount, 'request')} to approve`}
      message="Nothing is sent until it’s approved"
      onPress={() => navigation.navigate('Schedules', { view: 'approvals' })}
    />
  );
}
