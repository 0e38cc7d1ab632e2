import type { ReactNode } from 'react';
import { useAppNavigation, useDates } from '../../hooks';
import type { Terminal } from '../../services/api';
import { IconTile, ListRow } from '../ui';
import { getTerminalName, TERMINAL_STATUSES } from './terminalLabels';

export function TerminalRow({ terminal }: { terminal: Terminal }): ReactNode {
  const navigation = useAppNavigation();
  const { formatDay } = useDates();
  const { id, serial, requestedAt, approvedAt, rejectedAt, shippedAt } = terminal;
  const status = TERMINAL_STATUSES[terminal.status];
  return (
    <ListRow
      title={getTerminalName(terminal)}
      subtitle={serial ?? formatDay(shippedAt ?? rejectedAt ?? approvedAt ?? requestedAt)}
      leading={<IconTile icon="point-of-sale" tone={status.tone} />}
      status={status}
      onPress={() => navigation.push('TerminalDetail', { terminalId: id })}
    />
  );
}
