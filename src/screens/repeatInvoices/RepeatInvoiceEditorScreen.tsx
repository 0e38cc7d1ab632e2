import { useState, type ReactNode } from 'react';
import { useForm, useFormState, useWatch, type Control } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { FormScreen, QueryGate } from '../../components/common';
import { FieldError, StepperField } from '../../components/form';
import { InvoiceFields } from '../../components/invoices/InvoiceFields';
import type { InvoiceFormProps } from '../../components/invoices/invoiceForm';
import { FormTotalRows } from '../../components/invoices/InvoiceTotalRows';
import { RecurrenceFields } from '../../components/recurrence/RecurrenceFields';
import { Banner, Divider } from '../../components/ui';
import { useAppNavigation, useBusiness, useDates, useFormSubmit, useIsOnline } from '../../hooks';
import { useInvoice } from '../../hooks/useInvoices';
import { useRepeatInvoice, useSaveRepeatInvoice } from '../../hooks/useRepeatInvoices';
import type { ScreenProps } from '../../types/routes';
import { INVOICE_LIMITS } from '../../utils/invoices';
import { describeRecurrence } from '../../utils/recurrence';
import {
  getBlankValues,
  getRepeatValues,
  getSeriesValues,
  SERIES_FIELD_ALIASES,
  toSeriesBody,
  type SeriesFormValues,
} from './seriesForm';
import { describePaymentTerm } from './seriesText';

const NEW_TITLE = 'New repeat invoice';
const EDIT_TITLE = 'Edit repeat invoice';
const FREQUENCIES = ['weekly', 'monthly'] as const;

function TimingSummary({ control }: { control: Control<SeriesFormValues> }): ReactNode {
  const [frequency, startDate, paymentTermDays] = useWatch({
    control,
    name: ['frequency', 'startDate', 'paymentTermDays'],
  });
  return (
    <Banner
      icon="event-repeat"
      tone="purple"
      title={describeRecurrence({ frequency, startDate })}
      message={`We email each invoice for you. It’s due ${describePaymentTerm(paymentTermDays)}.`}
    />
  );
}

/** The form is longer than the screen, so an invalid field can be out of view. */
function InvalidFieldNotice({ control }: { control: Control<SeriesFormValues> }): ReactNode {
  const { errors } = useFormState({ control });
  const hasFieldError = Object.keys(errors).some((name) => name !== 'root');
  return hasFieldError && <FieldError message="Check the fields marked above." />;
}

interface SeriesEditorProps {
  /** Omit it for a new series. */
  seriesId?: string;
  defaultValues: SeriesFormValues;
}

function SeriesEditor({ seriesId, defaultValues }: SeriesEditorProps): ReactNode {
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const [id] = useState(() => seriesId ?? createUuid());
  const save = useSaveRepeatInvoice(id);
  const form = useForm({ defaultValues });
  // react-hook-form's types are invariant. The invoice fields use only the values that both forms have.
  const invoiceForm = form as unknown as InvoiceFormProps['form'];
  const submit = useFormSubmit(
    form,
    async (values) => {
      await save.mutateAsync(toSeriesBody(values));
      if (seriesId) navigation.goBack();
      else navigation.replace('RepeatInvoiceDetail', { seriesId: id });
    },
    SERIES_FIELD_ALIASES,
  );
  return (
    <FormScreen
      title={seriesId ? EDIT_TITLE : NEW_TITLE}
      form={form}
      offlineMessage="Repeat invoices need a connection"
      footer={
        <>
          <InvalidFieldNotice control={form.control} />
          <FormTotalRows form={invoiceForm} />
        </>
      }
      submit={{
        label: seriesId ? 'Save changes' : 'Start repeating',
        onPress: submit,
        disabled: !isOnline,
      }}
    >
      {seriesId && (
        <Banner icon="info" tone="info" message="Changes apply to future invoices only." />
      )}
      <RecurrenceFields control={form.control} isRepeating frequencies={FREQUENCIES} />
      <Divider />
      <InvoiceFields
        form={invoiceForm}
        dueField={
          <StepperField
            control={form.control}
            name="paymentTermDays"
            label="Days to pay"
            min={0}
            max={INVOICE_LIMITS.paymentTermDays}
          />
        }
      />
      <TimingSummary control={form.control} />
    </FormScreen>
  );
}

function SavedSeriesEditor({ seriesId }: { seriesId: string }): ReactNode {
  return (
    <QueryGate title={EDIT_TITLE} query={useRepeatInvoice(seriesId)}>
      {(series) => <SeriesEditor seriesId={seriesId} defaultValues={getSeriesValues(series)} />}
    </QueryGate>
  );
}

function CopiedInvoiceEditor({ invoiceId }: { invoiceId: string }): ReactNode {
  const { timeZone } = useBusiness();
  const { today } = useDates();
  return (
    <QueryGate title={NEW_TITLE} query={useInvoice(invoiceId)}>
      {(invoice) => <SeriesEditor defaultValues={getRepeatValues(invoice, today, timeZone)} />}
    </QueryGate>
  );
}

export default function RepeatInvoiceEditorScreen({
  route,
}: ScreenProps<'RepeatInvoiceEditor'>): ReactNode {
  const { seriesId, sourceInvoiceId } = route.params ?? {};
  const { baseCurrency } = useBusiness();
  const { today } = useDates();
  if (seriesId) return <SavedSeriesEditor seriesId={seriesId} />;
  if (sourceInvoiceId) return <CopiedInvoiceEditor invoiceId={sourceInvoiceId} />;
  return <SeriesEditor defaultValues={getBlankValues(baseCurrency, today)} />;
}
