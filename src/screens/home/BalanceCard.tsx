import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { CurrencyPicker } from '../../components/common';
import { Bars, Card, Divider, Money, Row, Stack, Text, Touchable } from '../../components/ui';
import {
  useBusiness,
  useDates,
  useMoneyFormatter,
  useOpenRoute,
  usePermissions,
} from '../../hooks';
import type { CurrencyCode, Home } from '../../services/api';
import { createStyles, radii, sizes } from '../../theme';
import type { ParameterlessRouteName } from '../../types/routes';
import { getHomeFigures, listCurrencies, type Figure, type HomeFigures } from './homeFigures';

const CORNER_CIRCLE_SIZE = 112;
const CHART_SIZE = { width: 88, height: 36 };

/** An agent's card leads with in-store takings. A role without balances leads with collections. */
function orderFigures(
  { balance, collected, collectedInStore }: HomeFigures,
  isAgent: boolean,
): [Figure, Figure | undefined] {
  if (isAgent) return [collectedInStore, balance ?? collected];
  return balance ? [balance, collected] : [collected, undefined];
}

export function BalanceCard({ home }: { home: Home }): ReactNode {
  const styles = useStyles();
  const { baseCurrency, isAgent } = useBusiness();
  const { hasPermission } = usePermissions();
  const openRoute = useOpenRoute();
  const formatMoney = useMoneyFormatter();
  const dates = useDates();
  const [selectedCurrency, setSelectedCurrency] = useState<CurrencyCode>();
  const currencies = listCurrencies(home);
  const currency = currencies.find((code) => code === selectedCurrency) ?? baseCurrency;

  const getFigures = (code: CurrencyCode): HomeFigures =>
    getHomeFigures(home, code, { ...dates, formatMoney });
  const figures = getFigures(currency);
  const dailyAmounts =
    home.collections
      ?.find((item) => item.currency === currency)
      ?.days.map((day) => day.amountMinor) ?? [];
  const weekFigure: Figure = {
    label: 'Last 7 days',
    amountMinor: dailyAmounts.reduce((sum, amount) => sum + amount, 0),
  };
  const [primary, secondary = weekFigure] = orderFigures(figures, isAgent);

  function getRoute(figure: Figure): ParameterlessRouteName {
    if (figure === figures.balance) return 'Balances';
    if (figure === figures.collectedInStore) return 'Transactions';
    return hasPermission('report.view') ? 'Reports' : 'Transactions';
  }

  function describeCurrency(code: CurrencyCode): string {
    const { balance, collected } = getFigures(code);
    const { label, amountMinor, caption } = balance ?? collected;
    return `${label} ${formatMoney(amountMinor, code)}\n${caption ?? ''}`.trim();
  }

  return (
    <Card style={styles.card}>
      <View style={styles.cornerCircle} />
      <Stack gap="none">
        <Row>
          <Text variant="secondary" style={styles.fill}>
            {primary.label}
          </Text>
          <CurrencyPicker
            currencies={currencies}
            value={currency}
            onChange={setSelectedCurrency}
            getDescription={describeCurrency}
          />
        </Row>
        <Touchable onPress={() => openRoute(getRoute(primary))} style={styles.target}>
          <Money amountMinor={primary.amountMinor} currency={currency} />
          {primary.caption && <Text variant="secondary">{primary.caption}</Text>}
        </Touchable>
      </Stack>
      <Divider />
      <Touchable onPress={() => openRoute(getRoute(secondary))} style={styles.target}>
        <Row align="flex-end">
          <Stack flex={1} gap="none">
            <Text variant="secondary">{secondary.label}</Text>
            <Money variant="figure" amountMinor={secondary.amountMinor} currency={currency} />
          </Stack>
          {weekFigure.amountMinor > 0 && secondary !== figures.balance && (
            <View style={CHART_SIZE}>
              <Bars
                values={dailyAmounts}
                highlightedIndex={dailyAmounts.length - 1}
                height={CHART_SIZE.height}
              />
            </View>
          )}
        </Row>
      </Touchable>
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { overflow: 'hidden' },
  cornerCircle: {
    position: 'absolute',
    top: -CORNER_CIRCLE_SIZE / 3,
    right: -CORNER_CIRCLE_SIZE / 3,
    width: CORNER_CIRCLE_SIZE,
    height: CORNER_CIRCLE_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.brandTint,
  },
  fill: { flex: 1 },
  target: { minHeight: sizes.touchTarget },
}));
