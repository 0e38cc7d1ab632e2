import { useState, type ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { FormScreen } from '../../components/common';
import { DiscardDraftButton } from '../../components/common/DiscardDraftButton';
import { QueuedDraftBanner } from '../../components/common/QueuedDraftBanner';
import { DateField } from '../../components/form';
import { InvoiceFields } from '../../components/invoices/InvoiceFields';
import {
  TAX_FIELD_ALIASES,
  toInvoiceBody,
  type InvoiceFormProps,
  type InvoiceFormValues,
} from '../../components/invoices/invoiceForm';
import { FormTotalRows } from '../../components/invoices/InvoiceTotalRows';
import { Button, ButtonRow } from '../../components/ui';
import { useAppNavigation, useDates, useFormSubmit, useIsOnline, useToast } from '../../hooks';
import { useDraftActions, useQueuedDrafts, useRejectionErrors } from '../../hooks/useDraftQueue';

type Intent = 'save' | 'send';

function DueDateField({ form: { control } }: InvoiceFormProps): ReactNode {
  const { today } = useDates();
  const dueDate = useWatch({ control, name: 'dueDate' });
  return (
    <DateField
      control={control}
      name="dueDate"
      label="Due"
      required="Choose a date."
      hint={dueDate < today ? 'This date has passed.' : undefined}
    />
  );
}

function EditorButtons({
  form,
  submit,
}: InvoiceFormProps & { submit: Record<Intent, () => Promise<void>> }): ReactNode {
  const isOnline = useIsOnline();
  const { isSubmitting } = useFormState({ control: form.control });
  const [pressedIntent, setPressedIntent] = useState<Intent>('save');
  const getProps = (intent: Intent): { isLoading: boolean; onPress: () => void } => ({
    isLoading: isSubmitting && pressedIntent === intent,
    onPress: () => {
      if (isSubmitting) return;
      setPressedIntent(intent);
      void submit[intent]();
    },
  });
  return (
    <ButtonRow>
      <Button
        variant={isOnline ? 'secondary' : 'primary'}
        label="Save draft"
        {...getProps('save')}
      />
      <Button label="Send invoice" disabled={!isOnline} {...getProps('send')} />
    </ButtonRow>
  );
}

interface InvoiceEditorProps {
  title: string;
  /** Omit it for a new invoice. */
  id?: string;
  isNew: boolean;
  defaultValues: InvoiceFormValues;
}

export function InvoiceEditor({
  title,
  isNew,
  defaultValues,
  ...props
}: InvoiceEditorProps): ReactNode {
  const navigation = useAppNavigation();
  const showToast = useToast();
  const { saveDraft } = useDraftActions();
  const [id] = useState(() => props.id ?? createUuid());
  const queuedDraft = useQueuedDrafts('invoice').find((draft) => draft.id === props.id);
  const form = useForm({ defaultValues });
  useRejectionErrors(form, queuedDraft);

  async function saveInvoice(values: InvoiceFormValues, intent: Intent): Promise<void> {
    const { customerName } = values;
    const body = toInvoiceBody(values);
    const outcome = await saveDraft({ kind: 'invoice', id, isNew, body, customerName });
    const params = { invoiceId: id, opensSendSheet: intent === 'send' };
    if (outcome === 'queued' && intent === 'send')
      showToast('Not sent yet. It’s saved as a draft, so send it once it has synced.', 'error');
    if (outcome === 'queued') navigation.goBack();
    else if (isNew) navigation.replace('InvoiceDetail', params);
    else navigation.popTo('InvoiceDetail', params);
  }

  const save = useFormSubmit(form, (values) => saveInvoice(values, 'save'), TAX_FIELD_ALIASES);
  const send = useFormSubmit(form, (values) => saveInvoice(values, 'send'), TAX_FIELD_ALIASES);
  return (
    <FormScreen
      title={title}
      form={form}
      actions={queuedDraft && <DiscardDraftButton draft={queuedDraft} />}
      offlineMessage="Save a draft now and send it later"
      footer={
        <>
          <FormTotalRows form={form} />
          <EditorButtons form={form} submit={{ save, send }} />
        </>
      }
    >
      <QueuedDraftBanner draft={queuedDraft} />
      <InvoiceFields form={form} dueField={<DueDateField form={form} />} />
    </FormScreen>
  );
}
