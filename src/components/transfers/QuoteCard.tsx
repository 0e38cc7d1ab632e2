import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useIsOnline, useMoneyFormatter } from '../../hooks';
import type { LiveQuote } from '../../hooks/useQuote';
import { ApiError, getErrorMessage, type Quote } from '../../services/api';
import { formatCountdown } from '../../utils/dates';
import { Banner, Card, DetailRow, Divider, Icon, Row, Skeleton, Text } from '../ui';
import { PriceRows } from './PriceRows';

interface QuoteCardProps {
  liveQuote: LiveQuote;
  /** A schedule fixes the fee, but converts at the rate of each run. */
  isScheduled?: boolean;
}

function describeLock(
  { remainingSeconds, hasChanged }: LiveQuote,
  quote: Quote,
  isScheduled: boolean,
): string | null {
  if (!quote.fxRate) return hasChanged ? 'The fee has changed' : null;
  if (isScheduled) return 'Each run uses the rate at its own time';
  if (remainingSeconds === 0) return 'Getting a new rate…';
  return `${hasChanged ? 'New rate,' : 'Rate'} locked for ${formatCountdown(remainingSeconds)}`;
}

function QuoteError({ error, refresh }: LiveQuote): ReactNode {
  const isInputError = error instanceof ApiError && error.status === 422;
  return (
    <Banner
      icon="error-outline"
      tone="danger"
      title={isInputError ? undefined : 'We couldn’t get the price'}
      message={(isInputError && error.fieldErrors[0]?.message) || getErrorMessage(error)}
      action={isInputError ? undefined : { label: 'Try again', onPress: refresh }}
    />
  );
}

/** The fee, rate and converted amount, with their loading and error states. */
export function QuoteCard({ liveQuote, isScheduled = false }: QuoteCardProps): ReactNode {
  const formatMoney = useMoneyFormatter();
  const { quote, error, isLoading, hasChanged } = liveQuote;
  if (!useIsOnline()) return null;
  if (error) return <QuoteError {...liveQuote} />;
  if (!quote) {
    return (
      isLoading && (
        <Card>
          <Skeleton height={20} />
          <Skeleton height={20} />
          <Divider isDashed />
          <Skeleton height={24} />
        </Card>
      )
    );
  }

  const isEstimate = isScheduled && quote.fxRate !== null;
  const lockText = describeLock(liveQuote, quote, isScheduled);
  const lockColor = hasChanged && !isEstimate ? 'warning' : 'textSubtle';
  return (
    <Card>
      <PriceRows
        terms={quote}
        totalLabel="Total to pay"
        rateLabel={isEstimate ? 'Today’s rate' : 'Rate'}
      />
      <Divider isDashed />
      <DetailRow
        label={`${quote.destination.type === 'settlement_account' ? 'You' : 'They'} receive${isEstimate ? ' about' : ''}`}
        value={formatMoney(quote.receivedMinor, quote.receivedCurrency)}
        valueColor="brand"
        isEmphasized
      />
      {lockText && (
        <Row gap="sm">
          <Icon name={isEstimate ? 'info-outline' : 'lock-clock'} size={16} color={lockColor} />
          <Text
            variant="secondary"
            color={lockColor}
            isTabular={!isEstimate}
            style={styles.lockText}
          >
            {lockText}
          </Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ lockText: { flex: 1 } });
