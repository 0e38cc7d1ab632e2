import type { ReactNode } from 'react';
import { QueryGate } from '../../components/common';
import { useTopUp, useTopUpCatalogue } from '../../hooks/useTopUps';
import type { TopUpCatalogue } from '../../services/api';
import type { Routes, ScreenProps } from '../../types/routes';
import { TOP_UP_OFFLINE_MESSAGE, TOP_UP_TITLE, TopUpForm } from './TopUpForm';
import { createValuesFromBatch } from './topUpValues';

type PrefilledFormProps = NonNullable<Routes['TopUp']> & { catalogue: TopUpCatalogue };

function PrefilledForm({ catalogue, batchId, mode }: PrefilledFormProps): ReactNode {
  return (
    <QueryGate
      title={TOP_UP_TITLE}
      offlineMessage={TOP_UP_OFFLINE_MESSAGE}
      query={useTopUp(batchId)}
    >
      {(batch) => (
        <TopUpForm
          catalogue={catalogue}
          initialValues={createValuesFromBatch(batch, mode)}
          retriedBatchId={mode === 'retry' ? batchId : undefined}
        />
      )}
    </QueryGate>
  );
}

export default function TopUpScreen({ route: { params } }: ScreenProps<'TopUp'>): ReactNode {
  return (
    <QueryGate
      title={TOP_UP_TITLE}
      offlineMessage={TOP_UP_OFFLINE_MESSAGE}
      query={useTopUpCatalogue()}
    >
      {(catalogue) =>
        params?.batchId ? (
          <PrefilledForm catalogue={catalogue} {...params} />
        ) : (
          <TopUpForm catalogue={catalogue} />
        )
      }
    </QueryGate>
  );
}
