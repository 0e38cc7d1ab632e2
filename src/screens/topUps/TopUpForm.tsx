import { useMemo, type ReactNode } from 'react';
import { useFieldArray, useForm, useFormState, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { InsufficientFundsBanner } from '../../components/balances/InsufficientFundsBanner';
import { FormScreen } from '../../components/common';
import { RailUnavailableBanner } from '../../components/common/RailUnavailableBanner';
import { CountryField } from '../../components/form';
import { Button, Card, DetailRow, IconButton, SlideToConfirm, Text } from '../../components/ui';
import {
  useAppNavigation,
  useBusiness,
  useFormSubmit,
  useMoneyAction,
  useMoneyFormatter,
  useReference,
} from '../../hooks';
import { useAvailableBalance, useMissingAmount } from '../../hooks/useBalances';
import {
  createTopUp,
  previewTopUp,
  type PreviewTopUpData,
  type TopUpCatalogue,
  type TopUpCountry,
} from '../../services/api';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/text';
import { RecipientCard } from './RecipientCard';
import { createItemRequest, EMPTY_RECIPIENT, type TopUpValues } from './topUpValues';

export const TOP_UP_TITLE = 'Airtime & data';
export const TOP_UP_OFFLINE_MESSAGE = 'Airtime and data need a connection';

/** Falls back to the first country, for a business outside the catalogue. */
function selectCountry({ countries }: TopUpCatalogue, code: string): TopUpCountry {
  const country = countries.find((candidate) => candidate.code === code) ?? countries[0];
  if (!country) throw new Error('The top-up catalogue has no countries');
  return country;
}

interface TopUpFormProps {
  catalogue: TopUpCatalogue;
  initialValues?: TopUpValues;
  retriedBatchId?: string;
}

export function TopUpForm({ catalogue, initialValues, retriedBatchId }: TopUpFormProps): ReactNode {
  const navigation = useAppNavigation();
  const formatMoney = useMoneyFormatter();
  const business = useBusiness();
  const { isRailAvailable } = useReference();
  const countryCodes = useMemo(() => catalogue.countries.map(({ code }) => code), [catalogue]);
  const form = useForm<TopUpValues>({
    defaultValues: initialValues ?? {
      country: selectCountry(catalogue, business.country).code,
      items: [EMPTY_RECIPIENT],
    },
  });
  const { control } = form;
  const { isSubmitting } = useFormState({ control });
  const recipients = useFieldArray({ control, name: 'items' });
  const [countryCode, recipientValues] = useWatch({ control, name: ['country', 'items'] });

  const country = selectCountry(catalogue, countryCode);
  const { currency } = country;
  const items = recipientValues.map((values) => createItemRequest(values, country));
  const totalMinor = items.reduce((sum, item) => sum + item.amountMinor, 0);
  const { availableMinor, updatedAt } = useAvailableBalance(currency);
  const missingMinor = useMissingAmount({ totalMinor, currency });
  const isFull = recipients.fields.length >= catalogue.maxItemCount;

  const purchase = useMoneyAction(({ businessId, pin, headers }, body: PreviewTopUpData['body']) =>
    createTopUp({ path: { businessId }, headers, body: { ...body, pin } }),
  );
  const submit = useFormSubmit(form, async () => {
    const body = { country: country.code, items, retriedBatchId };
    const { data: plan } = await previewTopUp({ path: { businessId: business.id }, body });
    const phones = plan.items.map((item) => item.nationalPhone).join(', ');
    const batch = await purchase.run(
      body,
      `${formatMoney(plan.totalMinor, currency)} to ${phones}`,
    );
    if (batch) navigation.replace('TopUpDetail', { batchId: batch.id });
  });

  /** Networks, bundles and the currency differ by country, so only the numbers are kept. */
  function resetProducts(selectedCode: string): void {
    if (selectedCode !== country.code)
      recipients.replace(recipientValues.map(({ phone }) => ({ ...EMPTY_RECIPIENT, phone })));
  }

  function getDisabledReason(): string | null {
    if (!isRailAvailable) return 'Not available yet';
    return purchase.blockedReason ?? (missingMinor > 0 ? 'Not enough in your balance' : null);
  }

  return (
    <FormScreen
      title={TOP_UP_TITLE}
      form={form}
      background="canvas"
      updatedAt={updatedAt}
      offlineMessage={TOP_UP_OFFLINE_MESSAGE}
      actions={
        <IconButton icon="history" label="History" onPress={() => navigation.navigate('TopUps')} />
      }
      footer={
        <>
          <DetailRow
            label={`Total for ${formatCount(items.length, 'number')}`}
            value={formatMoney(totalMinor, currency)}
            isEmphasized
          />
          <SlideToConfirm
            label="Slide to send"
            offlineLabel="Reconnect to send"
            disabledReason={getDisabledReason()}
            isLoading={isSubmitting}
            onConfirm={submit}
          />
        </>
      }
    >
      <RailUnavailableBanner />
      <Card style={styles.countryCard}>
        <CountryField
          control={control}
          name="country"
          label="Country"
          codes={countryCodes}
          hint={
            availableMinor === undefined
              ? undefined
              : `Available ${formatMoney(availableMinor, currency)} · No fee`
          }
          onSelect={resetProducts}
        />
      </Card>
      {recipients.fields.map(({ id }, index) => (
        <RecipientCard
          key={id}
          form={form}
          index={index}
          country={country}
          onRemove={recipients.fields.length > 1 ? () => recipients.remove(index) : undefined}
        />
      ))}
      {missingMinor > 0 && (
        <InsufficientFundsBanner currency={currency} missingMinor={missingMinor} />
      )}
      <Button
        variant="secondary"
        icon="add"
        label="Add another number"
        disabled={isFull}
        onPress={() =>
          recipients.append({
            ...EMPTY_RECIPIENT,
            amountMinor: recipientValues.at(-1)?.amountMinor ?? 0,
          })
        }
      />
      {isFull && (
        <Text variant="secondary" align="center">
          You can top up at most {catalogue.maxItemCount} numbers at once.
        </Text>
      )}
    </FormScreen>
  );
}

const styles = StyleSheet.create({ countryCard: { padding: spacing.md } });
