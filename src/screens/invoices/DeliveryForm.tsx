import type { ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { EmailField, FormError, SegmentedField } from '../../components/form';
import { Banner, Button, Text } from '../../components/ui';
import { useFormSubmit, useMoneyFormatter, useToast } from '../../hooks';
import { useInvoiceMutation } from '../../hooks/useInvoices';
import {
  sendInvoice,
  sendInvoiceReminder,
  type DeliveryChannel,
  type Invoice,
  type SendInvoiceData,
} from '../../services/api';
import { useSharePayUrl, type DeliveryKind } from './useSharePayUrl';

const CHANNEL_OPTIONS = [
  { value: 'email', label: 'Email' },
  { value: 'sms', label: 'SMS' },
  { value: 'link', label: 'Share' },
];

const SUBMIT_LABELS: Record<DeliveryChannel, string> = {
  email: 'Send email',
  sms: 'Open messages',
  link: 'Share invoice link',
};

interface DeliveryFormProps {
  invoice: Invoice;
  kind: DeliveryKind;
  onDone: () => void;
}

/** Sends the invoice, or a reminder, by email, SMS or the share sheet. */
export function DeliveryForm({ invoice, kind, onDone }: DeliveryFormProps): ReactNode {
  const formatMoney = useMoneyFormatter();
  const showToast = useToast();
  const sharePayUrl = useSharePayUrl();
  const { email, phone } = invoice.recipient;
  const form = useForm<{ channel: DeliveryChannel; email: string }>({
    defaultValues: { channel: !email && phone ? 'sms' : 'email', email: email ?? '' },
  });
  const channel = useWatch({ control: form.control, name: 'channel' });
  const { isSubmitting } = useFormState({ control: form.control });
  const delivery = useInvoiceMutation(invoice.id, (path, body: SendInvoiceData['body']) =>
    (kind === 'reminder' ? sendInvoiceReminder : sendInvoice)({ path, body }),
  );

  const submit = useFormSubmit(form, async (values) => {
    const sentInvoice = await delivery.mutateAsync(channel === 'email' ? values : { channel });
    onDone();
    if (channel === 'email') showToast(`Sent to ${sentInvoice.recipient.email}`);
    else await sharePayUrl(sentInvoice, channel, kind);
  });

  const balance = formatMoney(invoice.balanceMinor, invoice.currency);
  const draftNotice = invoice.status === 'draft' ? ' You can’t edit it after sending.' : '';
  return (
    <>
      <Text color="textSubtle">{`${invoice.customerName} gets a link to pay ${balance}.${draftNotice}`}</Text>
      <SegmentedField
        control={form.control}
        name="channel"
        label="Send by"
        options={CHANNEL_OPTIONS}
      />
      {channel === 'email' && (
        <EmailField
          control={form.control}
          name="email"
          label="Email"
          required="Enter the email address to send it to."
          autoComplete="off"
          onSubmit={submit}
        />
      )}
      {channel === 'sms' && (
        <Banner
          tone="info"
          icon="sms"
          message={`Your messages app opens with the text ready${phone ? ` for ${phone}` : ', and you choose the number'}.`}
        />
      )}
      {channel === 'link' && (
        <Banner tone="info" icon="ios-share" message="Choose WhatsApp or any other app next." />
      )}
      <FormError control={form.control} />
      <Button label={SUBMIT_LABELS[channel]} onPress={submit} isLoading={isSubmitting} />
    </>
  );
}
