import type { ReactNode } from 'react';
import { Row, TotalTile } from '../../components/ui';
import { useMoneyFormatter } from '../../hooks';
import type { Report } from '../../services/api';

export function TotalTiles({ report }: { report: Report }): ReactNode {
  const formatMoney = useMoneyFormatter();
  const renderTile = (label: string, amountMinor: number): ReactNode => (
    <TotalTile label={label} value={formatMoney(amountMinor, report.currency)} />
  );
  return (
    <>
      <Row align="stretch">
        {renderTile('Fees', report.feesMinor)}
        {renderTile('Settled to bank', report.settledToBankMinor)}
      </Row>
      <Row align="stretch">
        {renderTile('Refunded', report.refunded.amountMinor)}
        {renderTile('Kept in balance', report.keptInBalanceMinor)}
      </Row>
    </>
  );
}
