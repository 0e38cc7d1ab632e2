import type { ReactNode } from 'react';
import { QueryScreen } from '../../components/common';
import { getTerminalName, TERMINAL_STATUSES } from '../../components/terminals/terminalLabels';
import { RecentTransactionRows } from '../../components/transactions/RecentTransactionRows';
import { Button, Card, DetailRow, IconTile, Timeline } from '../../components/ui';
import { DetailHeader } from '../../components/ui/DetailHeader';
import { useDates, usePermissions, useRefreshQueries } from '../../hooks';
import { useTerminal } from '../../hooks/useTerminals';
import type { Terminal } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { MoveTerminalButton } from './MoveTerminalButton';
import { createTerminalTimeline } from './terminalTimeline';

function TerminalContent({ terminal }: { terminal: Terminal }): ReactNode {
  const { formatDayAndTime } = useDates();
  const canMove = usePermissions().hasPermission('location.manage');
  const name = getTerminalName(terminal);
  const status = TERMINAL_STATUSES[terminal.status];
  return (
    <>
      <DetailHeader
        leading={<IconTile icon="point-of-sale" tone={status.tone} size={60} isRound />}
        title={name}
        status={status}
      />
      <Card>
        <DetailRow label="Location" value={terminal.locationName} />
        {terminal.serial ? (
          <DetailRow label="Serial number" value={terminal.serial} />
        ) : (
          <DetailRow label="Delivery address" value={terminal.deliveryAddress} />
        )}
      </Card>
      <Card title="Progress">
        <Timeline steps={createTerminalTimeline(terminal, formatDayAndTime)} />
      </Card>
      {terminal.status === 'active' && (
        <RecentTransactionRows
          title="Payments"
          listTitle={name}
          filters={{ sourceId: terminal.id }}
          emptyMessage="Card payments on this terminal appear here."
        />
      )}
      {canMove && terminal.status !== 'rejected' && <MoveTerminalButton terminal={terminal} />}
    </>
  );
}

export default function TerminalDetailScreen({
  route,
  navigation,
}: ScreenProps<'TerminalDetail'>): ReactNode {
  const canRequest = usePermissions().hasPermission('terminal.request');

  function renderFooter({ status }: Terminal): ReactNode {
    if (status === 'shipped')
      return <Button label="Activate" onPress={() => navigation.navigate('ActivateTerminal')} />;
    return (
      status === 'rejected' && (
        <Button label="Request again" onPress={() => navigation.navigate('RequestTerminals')} />
      )
    );
  }

  return (
    <QueryScreen
      title="Terminal"
      query={useTerminal(route.params.terminalId)}
      onRefresh={useRefreshQueries()}
      renderFooter={canRequest ? renderFooter : undefined}
    >
      {(terminal) => <TerminalContent terminal={terminal} />}
    </QueryScreen>
  );
}
