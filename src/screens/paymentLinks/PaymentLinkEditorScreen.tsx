import type { ReactNode } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { FormScreen, QueryGate } from '../../components/common';
import {
  AmountField,
  CurrencyField,
  SegmentedField,
  StepperField,
  SwitchField,
  TextField,
} from '../../components/form';
import { LocationField } from '../../components/locations/LocationField';
import {
  useAppNavigation,
  useBusiness,
  useBusinessMutation,
  useFormSubmit,
  useIsOnline,
  useToast,
} from '../../hooks';
import { usePaymentLink } from '../../hooks/usePaymentLinks';
import {
  createPaymentLink,
  updatePaymentLink,
  type CreatePaymentLinkData,
  type CurrencyCode,
  type PaymentLink,
} from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { formatCount } from '../../utils/text';

const MAX_USE_LIMIT = 1_000_000;
const EDIT_TITLE = 'Edit payment link';

const AMOUNT_TYPE_OPTIONS = [
  { value: 'fixed', label: 'Fixed amount' },
  { value: 'open', label: 'Payer chooses' },
];

interface LinkValues {
  title: string;
  amountType: 'fixed' | 'open';
  amountMinor: number;
  currency: CurrencyCode;
  hasLimit: boolean;
  maxUses: number;
  locationId: string;
}

function getDefaultValues(link: PaymentLink | undefined, baseCurrency: CurrencyCode): LinkValues {
  return {
    title: link?.title ?? '',
    amountType: link?.amountMinor === null ? 'open' : 'fixed',
    amountMinor: link?.amountMinor ?? 0,
    currency: link?.currency ?? baseCurrency,
    hasLimit: Boolean(link?.maxUses),
    maxUses: link?.maxUses ?? (link?.uses ?? 0) + 1,
    locationId: link?.locationId ?? '',
  };
}

function buildBody(values: LinkValues): CreatePaymentLinkData['body'] {
  return {
    title: values.title,
    amountMinor: values.amountType === 'fixed' ? values.amountMinor : null,
    currency: values.currency,
    maxUses: values.hasLimit ? values.maxUses : null,
    locationId: values.locationId || null,
  };
}

function LinkForm({ link }: { link?: PaymentLink }): ReactNode {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: getDefaultValues(link, useBusiness().baseCurrency) });
  const { control } = form;
  const [amountType, currency, hasLimit] = useWatch({
    control,
    name: ['amountType', 'currency', 'hasLimit'],
  });
  const save = useBusinessMutation((businessId, body: CreatePaymentLinkData['body']) =>
    link
      ? updatePaymentLink({ path: { businessId, linkId: link.id }, body })
      : createPaymentLink({ path: { businessId }, body }),
  );
  const submit = useFormSubmit(form, async (values) => {
    const { id } = await save.mutateAsync(buildBody(values));
    if (link) {
      navigation.goBack();
      showToast('Link saved');
    } else {
      navigation.replace('PaymentLinkDetail', { linkId: id });
    }
  });

  return (
    <FormScreen
      title={link ? EDIT_TITLE : 'New payment link'}
      form={form}
      offlineMessage="Saving a link needs a connection"
      submit={{ label: link ? 'Save' : 'Create link', onPress: submit, disabled: !isOnline }}
    >
      <TextField
        control={control}
        name="title"
        label="Title"
        icon="sell"
        placeholder="What are people paying for?"
        required="Say what the link is for."
        maxLength={100}
      />
      <SegmentedField
        control={control}
        name="amountType"
        label="Price"
        options={AMOUNT_TYPE_OPTIONS}
      />
      <CurrencyField
        control={control}
        name="currency"
        label="Currency"
        disabled={link !== undefined}
        hint={link && 'Create a new link to use another currency.'}
      />
      {amountType === 'fixed' && (
        <AmountField
          control={control}
          name="amountMinor"
          label="Amount"
          currency={currency}
          required="Enter an amount."
        />
      )}
      <LocationField control={control} name="locationId" />
      <SwitchField
        control={control}
        name="hasLimit"
        label="Limit the number of payments"
        hint="The link turns itself off at the limit."
      />
      {hasLimit && (
        <StepperField
          control={control}
          name="maxUses"
          label="Payment limit"
          min={Math.max(1, link?.uses ?? 0)}
          max={MAX_USE_LIMIT}
          hint={link && `${formatCount(link.uses, 'payment')} so far`}
        />
      )}
    </FormScreen>
  );
}

function ExistingLinkForm({ linkId }: { linkId: string }): ReactNode {
  return (
    <QueryGate title={EDIT_TITLE} query={usePaymentLink(linkId)}>
      {(link) => <LinkForm link={link} />}
    </QueryGate>
  );
}

export default function PaymentLinkEditorScreen({
  route,
}: ScreenProps<'PaymentLinkEditor'>): ReactNode {
  const linkId = route.params?.linkId;
  return linkId ? <ExistingLinkForm linkId={linkId} /> : <LinkForm />;
}
