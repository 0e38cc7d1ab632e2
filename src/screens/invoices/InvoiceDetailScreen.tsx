import { useIsFocused } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ActionSheet, QueryScreen } from '../../components/common';
import { QueuedDraftBanner } from '../../components/common/QueuedDraftBanner';
import { Banner, Button, ButtonRow, Card, IconButton, Sheet, Timeline } from '../../components/ui';
import { useDates, useIsOnline, useMoneyFormatter, usePermissions } from '../../hooks';
import { useQueuedDrafts } from '../../hooks/useDraftQueue';
import { useInvoice } from '../../hooks/useInvoices';
import type { Invoice } from '../../services/api';
import type { ScreenProps } from '../../types/routes';
import { isUnpaid } from '../../utils/invoices';
import { DeliveryForm } from './DeliveryForm';
import { InvoiceContent } from './InvoiceContent';
import { listHistoryEvents } from './invoiceHistory';
import { InvoicePayments } from './InvoicePayments';
import { InvoiceSummaryCard } from './InvoiceSummaryCard';
import { OutsidePaymentForm } from './OutsidePaymentForm';
import { SharePdfButton } from './SharePdfButton';
import { getPaymentLabel, useInvoiceActions, type InvoiceSheet } from './useInvoiceActions';

function InvoiceHistory({ invoice }: { invoice: Invoice }): ReactNode {
  const { formatDayAndTime } = useDates();
  const events = listHistoryEvents(invoice, useMoneyFormatter());
  return (
    <Card title="History">
      <Timeline
        steps={events.map(({ title, description, occurredAt, isFailure }) => ({
          title,
          description,
          time: formatDayAndTime(occurredAt),
          state: isFailure ? 'failed' : 'done',
        }))}
      />
    </Card>
  );
}

interface InvoiceSheetsProps {
  invoice: Invoice;
  hasQueuedEdit: boolean;
  sheet: InvoiceSheet | null;
  setSheet: (sheet: InvoiceSheet | null) => void;
}

/** The title bar's buttons, and every sheet of the screen. */
function InvoiceSheets({ invoice, hasQueuedEdit, sheet, setSheet }: InvoiceSheetsProps): ReactNode {
  const actions = useInvoiceActions(invoice, { hasQueuedEdit, openSheet: setSheet });
  const closeSheet = (): void => setSheet(null);
  return (
    <>
      <SharePdfButton invoice={invoice} />
      {actions.length > 0 && (
        <IconButton icon="more-vert" label="More actions" onPress={() => setSheet('actions')} />
      )}
      <ActionSheet
        title={invoice.number ?? 'Draft invoice'}
        isOpen={sheet === 'actions'}
        onClose={closeSheet}
        actions={actions}
      />
      <Sheet title="Send invoice" isOpen={sheet === 'invoice'} onClose={closeSheet}>
        <DeliveryForm invoice={invoice} kind="invoice" onDone={closeSheet} />
      </Sheet>
      <Sheet title="Send a reminder" isOpen={sheet === 'reminder'} onClose={closeSheet}>
        <DeliveryForm invoice={invoice} kind="reminder" onDone={closeSheet} />
      </Sheet>
      <Sheet title={getPaymentLabel(invoice)} isOpen={sheet === 'payment'} onClose={closeSheet}>
        <OutsidePaymentForm invoice={invoice} onDone={closeSheet} />
      </Sheet>
    </>
  );
}

export default function InvoiceDetailScreen({
  route,
  navigation,
}: ScreenProps<'InvoiceDetail'>): ReactNode {
  const { invoiceId, opensSendSheet } = route.params;
  const isOnline = useIsOnline();
  const canManage = usePermissions().hasPermission('invoice.manage');
  const query = useInvoice(invoiceId, { isPolling: useIsFocused() });
  const queuedDraft = useQueuedDrafts('invoice').find(({ id }) => id === invoiceId);
  const [chosenSheet, setChosenSheet] = useState<InvoiceSheet | null>(null);
  const openEditor = (): void => navigation.push('InvoiceEditor', { invoiceId });

  function setSheet(sheet: InvoiceSheet | null): void {
    if (opensSendSheet) navigation.setParams({ opensSendSheet: false });
    setChosenSheet(sheet);
  }

  function renderFooter(invoice: Invoice): ReactNode {
    if (!canManage) return null;
    if (invoice.status === 'draft') {
      return (
        <ButtonRow>
          <Button variant="secondary" label="Edit" onPress={openEditor} />
          <Button
            label="Send invoice"
            disabled={!isOnline || queuedDraft !== undefined}
            onPress={() => setSheet('invoice')}
          />
        </ButtonRow>
      );
    }
    return (
      isUnpaid(invoice) && (
        <ButtonRow>
          <Button
            variant="secondary"
            label={getPaymentLabel(invoice)}
            disabled={!isOnline}
            onPress={() => setSheet('payment')}
          />
          <Button label="Remind" disabled={!isOnline} onPress={() => setSheet('reminder')} />
        </ButtonRow>
      )
    );
  }

  return (
    <QueryScreen
      title={query.data?.number ? `Invoice ${query.data.number}` : 'Invoice'}
      query={query}
      offlineMessage={canManage ? 'Reconnect to send or mark paid' : undefined}
      renderFooter={renderFooter}
      renderActions={(invoice) => (
        <InvoiceSheets
          invoice={invoice}
          hasQueuedEdit={queuedDraft !== undefined}
          sheet={opensSendSheet && canManage ? 'invoice' : chosenSheet}
          setSheet={setSheet}
        />
      )}
    >
      {(invoice) => (
        <>
          <QueuedDraftBanner draft={queuedDraft} onPress={openEditor} />
          {invoice.isPaymentInProgress && isUnpaid(invoice) && (
            <Banner
              tone="info"
              icon="hourglass-top"
              title="Payment in progress"
              message="It appears here as soon as it arrives."
            />
          )}
          <InvoiceSummaryCard invoice={invoice} />
          <InvoicePayments invoice={invoice} />
          <InvoiceContent invoice={invoice} />
          <InvoiceHistory invoice={invoice} />
        </>
      )}
    </QueryScreen>
  );
}
