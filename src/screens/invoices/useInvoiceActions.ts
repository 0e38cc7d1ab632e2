import type { SheetAction } from '../../components/common';
import {
  useAppNavigation,
  useBusinessMutation,
  useConfirm,
  useIsOnline,
  usePermissions,
  useToast,
} from '../../hooks';
import { useInvoiceMutation } from '../../hooks/useInvoices';
import { cancelInvoice, deleteInvoice, type Invoice } from '../../services/api';
import { isUnpaid } from '../../utils/invoices';

export type InvoiceSheet = 'invoice' | 'reminder' | 'payment' | 'actions';

export function getPaymentLabel({ allowsPartPayments }: Invoice): string {
  return allowsPartPayments ? 'Record payment' : 'Mark paid';
}

interface InvoiceActionOptions {
  /** An edit that has not synced. The server's copy must not be issued until it has. */
  hasQueuedEdit: boolean;
  openSheet: (sheet: InvoiceSheet) => void;
}

/** The entries of an invoice's "More actions" menu that the member can use now. */
export function useInvoiceActions(
  invoice: Invoice,
  { hasQueuedEdit, openSheet }: InvoiceActionOptions,
): SheetAction[] {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const canManage = usePermissions().hasPermission('invoice.manage');
  const canChange = useIsOnline() && canManage && !hasQueuedEdit;
  const invoiceId = invoice.id;
  const cancellation = useInvoiceMutation(invoiceId, (path) => cancelInvoice({ path }));
  const deletion = useBusinessMutation((businessId) =>
    deleteInvoice({ path: { businessId, invoiceId } }),
  );

  async function confirmCancellation(): Promise<void> {
    const paymentNotice = invoice.amountPaidMinor > 0 ? ' Payments already made are kept.' : '';
    const isConfirmed = await confirm({
      title: `Cancel ${invoice.number}?`,
      message: `Its link stops working, and you can’t reopen it.${paymentNotice}`,
      confirmLabel: 'Cancel invoice',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate(undefined, () => showToast('Invoice cancelled'));
  }

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this draft?',
      message: 'You can’t undo this.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    deletion.mutate(undefined, () => {
      navigation.goBack();
      showToast('Draft deleted');
    });
  }

  const canChangeDraft = canChange && invoice.status === 'draft';
  const canChangeUnpaid = canChange && isUnpaid(invoice);
  const actions: (SheetAction | false)[] = [
    canChangeDraft && {
      label: getPaymentLabel(invoice),
      description: 'For money received outside Tillwell',
      icon: 'check-circle',
      onPress: () => openSheet('payment'),
    },
    canChangeUnpaid && {
      label: 'Send again',
      description: 'To the same address or another one',
      icon: 'send',
      onPress: () => openSheet('invoice'),
    },
    canManage && {
      label: 'Duplicate',
      description: 'Start a new invoice from this one',
      icon: 'content-copy',
      tone: 'info',
      onPress: () => navigation.push('InvoiceEditor', { duplicateOfId: invoiceId }),
    },
    canChange && {
      label: 'Repeat',
      description: 'Send one like it every week or month',
      icon: 'autorenew',
      tone: 'purple',
      onPress: () => navigation.push('RepeatInvoiceEditor', { sourceInvoiceId: invoiceId }),
    },
    canChangeUnpaid && {
      label: 'Cancel invoice',
      icon: 'block',
      tone: 'danger',
      onPress: confirmCancellation,
    },
    canChangeDraft && {
      label: 'Delete draft',
      icon: 'delete-outline',
      tone: 'danger',
      onPress: confirmDeletion,
    },
  ];
  return actions.filter((action) => action !== false);
}
