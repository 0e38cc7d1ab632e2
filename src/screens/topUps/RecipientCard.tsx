import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AmountField, PhoneField, SelectField } from '../../components/form';
import { Card, IconButton, Row, Stack, Text } from '../../components/ui';
import { useReference } from '../../hooks';
import type { TopUpCountry } from '../../services/api';
import { sizes, spacing } from '../../theme';
import { formatMoney } from '../../utils/money';
import { listBundles, suggestNetworkCode, type TopUpValues } from './topUpValues';

interface RecipientCardProps {
  form: UseFormReturn<TopUpValues>;
  index: number;
  country: TopUpCountry;
  /** Omitted for the only recipient. */
  onRemove?: () => void;
}

export function RecipientCard({ form, index, country, onRemove }: RecipientCardProps): ReactNode {
  const { control, setValue } = form;
  const name = `items.${index}` as const;
  const title = `Recipient ${index + 1}`;
  const currency = useReference().getCurrency(country.currency);
  const [phone = '', networkCode = '', bundleCode] = useWatch({
    control,
    name: [`${name}.phone`, `${name}.networkCode`, `${name}.bundleCode`],
  });

  const [isNetworkChosen, setIsNetworkChosen] = useState(networkCode !== '');
  const suggestedCode = isNetworkChosen ? undefined : suggestNetworkCode(phone, country);
  useEffect(() => {
    if (suggestedCode) setValue(`${name}.networkCode`, suggestedCode, { shouldValidate: true });
  }, [name, suggestedCode, setValue]);

  const networkOptions = useMemo(
    () => country.networks.map((network) => ({ value: network.code, label: network.name })),
    [country],
  );
  const productOptions = useMemo(
    () => [
      { value: '', label: 'Airtime', description: 'Any amount' },
      ...listBundles(country, networkCode).map((bundle) => ({
        value: bundle.code,
        label: bundle.name,
        description: formatMoney(bundle.priceMinor, currency),
      })),
    ],
    [country, networkCode, currency],
  );
  const selectedProduct = productOptions.find(({ value }) => value === bundleCode);

  return (
    <View role="group" aria-label={title}>
      <Card style={styles.card}>
        <Row justify="space-between" style={styles.header}>
          <Text variant="rowTitle" role="heading">
            {title}
          </Text>
          {onRemove && (
            <IconButton
              icon="close"
              label={`Remove ${title}`}
              color="textSubtle"
              onPress={onRemove}
            />
          )}
        </Row>
        <PhoneField
          control={control}
          name={`${name}.phone`}
          label="Phone number"
          placeholder={country.examplePhone}
          required="Enter a phone number."
          autoComplete="off"
          maxLength={40}
        />
        <Row align="flex-start" gap="sm">
          <Stack flex={1}>
            <SelectField
              control={control}
              name={`${name}.networkCode`}
              label="Network"
              options={networkOptions}
              required="Choose a network."
              onSelect={() => setIsNetworkChosen(true)}
            />
          </Stack>
          <Stack flex={1}>
            <SelectField
              control={control}
              name={`${name}.bundleCode`}
              label="Product"
              options={productOptions}
              disabled={networkCode === ''}
              hint={bundleCode ? selectedProduct?.description : undefined}
              validate={() => (selectedProduct ? undefined : 'Choose a product of this network.')}
            />
          </Stack>
        </Row>
        {!bundleCode && (
          <AmountField
            control={control}
            name={`${name}.amountMinor`}
            label="Amount"
            currency={country.currency}
            required="Enter an amount."
          />
        )}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xs },
  header: { minHeight: sizes.touchTarget, marginRight: -spacing.sm, marginBottom: -spacing.sm },
});
