import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useFormSubmit, useToast } from '../../hooks';
import { useRejectRequest } from '../../hooks/useApprovals';
import { FormError, TextField } from '../form';
import { Button, Sheet } from '../ui';

interface RejectSheetProps {
  approvalId: string;
  isOpen: boolean;
  onClose: () => void;
}

export function RejectSheet({ approvalId, isOpen, onClose }: RejectSheetProps): ReactNode {
  const showToast = useToast();
  const reject = useRejectRequest(approvalId);
  const form = useForm({ defaultValues: { reason: '' } });
  const submit = useFormSubmit(form, async (values) => {
    await reject.mutateAsync(values);
    showToast('Request rejected');
    onClose();
  });
  return (
    <Sheet
      title="Reject this request?"
      isOpen={isOpen}
      onClose={onClose}
      isDismissible={!reject.isPending}
    >
      <TextField
        control={form.control}
        name="reason"
        label="Reason"
        icon="notes"
        hint="The person who asked will see this."
        maxLength={200}
        required="Say why you’re rejecting it."
        onSubmit={submit}
      />
      <FormError control={form.control} />
      <Button
        variant="danger"
        label="Reject request"
        onPress={submit}
        isLoading={reject.isPending}
      />
    </Sheet>
  );
}
