import { useMemo, type ReactNode } from 'react';
import { useForm, useWatch, type Control } from 'react-hook-form';
import { FormScreen, QueryGate } from '../../components/common';
import { SelectField, TextField } from '../../components/form';
import { Banner, Section, Text } from '../../components/ui';
import { BUSINESS_TYPE_LABELS, LEGAL_FIELD_LABELS } from '../../constants/business';
import {
  useAppNavigation,
  useBusinessMutation,
  useConfirm,
  useFormSubmit,
  useReference,
  useToast,
  useUserQuery,
} from '../../hooks';
import { useBusinessDetails } from '../../hooks/useBusinesses';
import { listTimeZones, updateBusinessDetails, type BusinessDetails } from '../../services/api';
import {
  formatTimeZone,
  hasPassedOrAwaitsReview,
  toFormValues,
  willResetVerification,
  type BusinessDetailsValues,
} from './businessDetailsForm';

const TITLE = 'Business details';

const BUSINESS_TYPE_OPTIONS = Object.entries(BUSINESS_TYPE_LABELS).map(([value, label]) => ({
  value,
  label,
}));

interface FieldsProps {
  control: Control<BusinessDetailsValues>;
}

function TimeZoneField({ control }: FieldsProps): ReactNode {
  const timeZone = useWatch({ control, name: 'timeZone' });
  const { data } = useUserQuery(['timeZones'], () => listTimeZones(), { staleTime: Infinity });
  const options = useMemo(
    () => data?.timeZones.map((value) => ({ value, label: formatTimeZone(value) })) ?? [],
    [data],
  );
  return (
    <SelectField
      control={control}
      name="timeZone"
      label="Time zone"
      icon="schedule"
      options={options}
      valueText={formatTimeZone(timeZone)}
      hint="Sets when your day ends, for totals and due dates."
    />
  );
}

function LegalFields({ control, onSubmit }: FieldsProps & { onSubmit: () => void }): ReactNode {
  const isSoleTrader = useWatch({ control, name: 'businessType' }) === 'sole_trader';
  return (
    <>
      <SelectField
        control={control}
        name="businessType"
        label={LEGAL_FIELD_LABELS.businessType}
        icon="category"
        options={BUSINESS_TYPE_OPTIONS}
      />
      <TextField
        control={control}
        name="legalName"
        label={LEGAL_FIELD_LABELS.legalName}
        icon="gavel"
        autoCapitalize="words"
        hint={
          isSoleTrader ? 'Your full name, as on your ID.' : 'As on your registration certificate.'
        }
      />
      <TextField
        control={control}
        name="registrationNumber"
        label={LEGAL_FIELD_LABELS.registrationNumber}
        icon="tag"
        autoCapitalize="characters"
        autoCorrect={false}
        hint={isSoleTrader ? 'Optional for sole traders.' : undefined}
      />
      <TextField
        control={control}
        name="streetAddress"
        label={LEGAL_FIELD_LABELS.streetAddress}
        icon="place"
        autoCapitalize="words"
        autoComplete="street-address"
      />
      <TextField
        control={control}
        name="city"
        label={LEGAL_FIELD_LABELS.city}
        icon="location-city"
        autoCapitalize="words"
        onSubmit={onSubmit}
      />
    </>
  );
}

function BusinessDetailsForm({ details }: { details: BusinessDetails }): ReactNode {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { getCountryName } = useReference();
  const form = useForm({ defaultValues: toFormValues(details) });
  const save = useBusinessMutation((businessId, values: BusinessDetailsValues) =>
    updateBusinessDetails({
      path: { businessId },
      body: { ...values, businessType: values.businessType || null },
    }),
  );

  function confirmReset(): Promise<boolean> {
    return confirm({
      title: 'Change your legal details?',
      message:
        'Your business won’t be verified until you submit the new details and we approve them.',
      confirmLabel: 'Save changes',
      isDestructive: true,
    });
  }

  const submit = useFormSubmit(form, async (values) => {
    if (willResetVerification(details, values) && !(await confirmReset())) return;
    await save.mutateAsync(values);
    showToast('Business details saved');
    navigation.goBack();
  });

  return (
    <FormScreen title={TITLE} form={form} submit={{ label: 'Save', onPress: submit }}>
      <TextField
        control={form.control}
        name="name"
        label="Business name"
        icon="storefront"
        autoCapitalize="words"
        hint="Customers see this when they pay."
        required="Enter your business name."
      />
      <TextField
        control={form.control}
        name="handle"
        label="Handle"
        icon="alternate-email"
        autoCapitalize="none"
        autoCorrect={false}
        hint="Other businesses use it to pay you. Changing it also changes your QR code."
        required="Enter a handle."
      />
      <TimeZoneField control={form.control} />
      <Section title="Legal details" variant="heading">
        {hasPassedOrAwaitsReview(details) ? (
          <Banner
            icon="verified-user"
            message="If you change these, we’ll need to verify your business again."
          />
        ) : (
          <Text color="textSubtle">
            We need these to verify your business in {getCountryName(details.country)}.
          </Text>
        )}
      </Section>
      <LegalFields control={form.control} onSubmit={submit} />
    </FormScreen>
  );
}

export default function BusinessDetailsScreen(): ReactNode {
  return (
    <QueryGate title={TITLE} query={useBusinessDetails()}>
      {(details) => <BusinessDetailsForm details={details} />}
    </QueryGate>
  );
}
