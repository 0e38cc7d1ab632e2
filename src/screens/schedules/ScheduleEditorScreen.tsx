import type { ReactNode } from 'react';
import { QueryGate } from '../../components/common';
import { TransferForm } from '../../components/transfers/TransferForm';
import { toTransferValues } from '../../components/transfers/transferValues';
import { Banner, CounterpartyCard } from '../../components/ui';
import { useSchedule } from '../../hooks/useSchedules';
import type { ScreenProps } from '../../types/routes';

const TITLE = 'Edit schedule';

export default function ScheduleEditorScreen({ route }: ScreenProps<'ScheduleEditor'>): ReactNode {
  return (
    <QueryGate title={TITLE} query={useSchedule(route.params.scheduleId)}>
      {(schedule) => (
        <TransferForm
          title={TITLE}
          recipientId={schedule.recipientId}
          defaultValues={toTransferValues(schedule)}
          schedule={schedule}
        >
          <CounterpartyCard
            name={schedule.destination.name}
            description={schedule.destination.description}
          />
          {schedule.status === 'paused' && (
            <Banner
              icon="play-circle"
              tone="info"
              message="Saving starts this paused schedule again."
            />
          )}
        </TransferForm>
      )}
    </QueryGate>
  );
}
