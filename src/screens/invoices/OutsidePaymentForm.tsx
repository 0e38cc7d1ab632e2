import { useState, type ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import {
  AmountField,
  Field,
  FieldError,
  FormError,
  SheetDiscardGuard,
  TextField,
  useFormField,
} from '../../components/form';
import { OUTSIDE_METHOD_LABELS } from '../../components/invoices/invoiceLabels';
import { Banner, Button, DetailRow, Pills, Text } from '../../components/ui';
import { useFormSubmit, useMoneyFormatter, useToast } from '../../hooks';
import { useInvoiceMutation } from '../../hooks/useInvoices';
import { recordOutsidePayment, type Invoice, type OutsidePaymentMethod } from '../../services/api';

const METHOD_OPTIONS = Object.entries(OUTSIDE_METHOD_LABELS).map(([value, label]) => ({
  value,
  label,
}));

interface PaymentValues {
  amountMinor: number;
  method: OutsidePaymentMethod;
  note: string;
}

interface OutsidePaymentFormProps {
  invoice: Invoice;
  onDone: () => void;
}

export function OutsidePaymentForm({ invoice, onDone }: OutsidePaymentFormProps): ReactNode {
  const formatMoney = useMoneyFormatter();
  const showToast = useToast();
  // One id for the life of the form, so that a retry after a lost response records nothing more.
  const [id] = useState(() => createUuid());
  const form = useForm<PaymentValues>({
    defaultValues: { amountMinor: invoice.balanceMinor, method: 'cash', note: '' },
  });
  const { control } = form;
  const { errors, isSubmitting } = useFormState({ control });
  const method = useFormField<PaymentValues, string>({ control, name: 'method' });
  const payment = useInvoiceMutation(invoice.id, (path, values: PaymentValues) =>
    recordOutsidePayment({ path, body: { ...values, id } }),
  );
  const submit = useFormSubmit(form, async (values) => {
    const { status } = await payment.mutateAsync(values);
    onDone();
    showToast(status === 'paid' ? 'Marked as paid' : 'Payment recorded');
  });

  const balance = formatMoney(invoice.balanceMinor, invoice.currency);
  return (
    <>
      <Text color="textSubtle">
        For money that you received outside Tillwell. It doesn’t change your Tillwell balance. Once
        the invoice is fully paid, you can’t undo it.
      </Text>
      {invoice.isPaymentInProgress && (
        <Banner
          icon="hourglass-top"
          message="Someone is paying this invoice online now. If both payments arrive, you may need to refund one."
        />
      )}
      {invoice.allowsPartPayments ? (
        <AmountField
          control={control}
          name="amountMinor"
          label="Amount received"
          currency={invoice.currency}
          hint={`Amount due: ${balance}`}
          required="Enter the amount that you received."
        />
      ) : (
        <>
          <DetailRow label="Amount received" value={balance} isEmphasized />
          <FieldError message={errors.amountMinor?.message} />
        </>
      )}
      <Field label="Paid by">
        <Pills
          label="Paid by"
          options={METHOD_OPTIONS}
          value={method.value}
          onChange={method.onChange}
          isWrapped
        />
      </Field>
      <TextField
        control={control}
        name="note"
        label="Reference"
        icon="notes"
        placeholder="Optional"
        onSubmit={submit}
      />
      <FormError control={control} />
      <SheetDiscardGuard control={control} />
      <Button
        label={invoice.allowsPartPayments ? 'Save payment' : 'Mark as paid'}
        onPress={submit}
        isLoading={isSubmitting}
      />
    </>
  );
}
