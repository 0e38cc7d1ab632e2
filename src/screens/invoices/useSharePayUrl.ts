import { useBusiness, useDeviceServices, useMoneyFormatter, useToast } from '../../hooks';
import type { Invoice } from '../../services/api';
import { formatDate } from '../../utils/dates';

export type DeliveryKind = Invoice['deliveries'][number]['kind'];

type SharePayUrl = (invoice: Invoice, channel: 'sms' | 'link', kind: DeliveryKind) => Promise<void>;

/** The returned function opens the phone's SMS composer or share sheet with the pay URL. */
export function useSharePayUrl(): SharePayUrl {
  const { links, share } = useDeviceServices();
  const business = useBusiness();
  const formatMoney = useMoneyFormatter();
  const showToast = useToast();
  return async (invoice, channel, kind) => {
    const balance = formatMoney(invoice.balanceMinor, invoice.currency);
    const dueDate = formatDate(invoice.dueDate);
    const opening = kind === 'reminder' ? 'A reminder about invoice' : 'Invoice';
    const message = `${opening} ${invoice.number} from ${business.name}: ${balance} due ${dueDate}. Pay online: ${invoice.payUrl}`;
    try {
      await (channel === 'sms'
        ? links.openSmsComposer({ recipient: invoice.recipient.phone ?? '', body: message })
        : share.shareText({ message }));
    } catch {
      showToast('This phone couldn’t open that. Copy the invoice link instead.', 'error');
    }
  };
}
