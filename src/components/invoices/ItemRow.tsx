import type { ReactNode } from 'react';
import { useMoneyFormatter } from '../../hooks';
import type { InvoiceItem } from '../../services/api';
import { calculateLineTotal } from '../../utils/money';
import { Row, Stack, Text } from '../ui';

/** Unlike `ListRow`, it shows the whole description. */
export function ItemRow({ item, currency }: { item: InvoiceItem; currency: string }): ReactNode {
  const formatMoney = useMoneyFormatter();
  return (
    <Row gap="sm">
      <Stack flex={1} gap="xxs">
        <Text variant="rowTitle">{item.description}</Text>
        <Text variant="secondary">{`${item.quantity} × ${formatMoney(item.unitPriceMinor, currency)}`}</Text>
      </Stack>
      <Text variant="rowTitle" isTabular maxFontSizeMultiplier={1.3}>
        {formatMoney(calculateLineTotal(item), currency)}
      </Text>
    </Row>
  );
}
