import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { v4 as createUuid } from 'uuid';
import { useBusiness, useFormSubmit } from '../../hooks';
import { useDraftActions } from '../../hooks/useDraftQueue';
import type { CustomerDraft } from '../../services/drafts';
import type { SaveOutcome } from '../../store/draftQueue';

type CustomerFormValues = Record<keyof CustomerDraft['body'], string>;

export interface CustomerFormOptions {
  /** Omit it for a new customer. */
  id?: string;
  isNew: boolean;
  initialValues?: Partial<CustomerDraft['body']>;
  onSaved: (draft: CustomerDraft, outcome: SaveOutcome) => void;
}

export interface CustomerForm {
  form: UseFormReturn<CustomerFormValues>;
  submit: () => Promise<void>;
}

export function useCustomerForm(options: CustomerFormOptions): CustomerForm {
  const { isNew, initialValues, onSaved } = options;
  const business = useBusiness();
  const { saveDraft } = useDraftActions();
  const [id] = useState(() => options.id ?? createUuid());
  const form = useForm<CustomerFormValues>({
    defaultValues: {
      name: initialValues?.name ?? '',
      email: initialValues?.email ?? '',
      phone: initialValues?.phone ?? '',
      country: initialValues?.country ?? business.country,
    },
  });
  const submit = useFormSubmit(form, async (body) => {
    const draft: CustomerDraft = { kind: 'customer', id, isNew, body };
    onSaved(draft, await saveDraft(draft));
  });
  return { form, submit };
}
