import type { Invoice } from '../../services/api';
import { getRepeatValues } from './seriesForm';

function repeatInvoice(issuedAt: string, dueDate: string, today: string) {
  const invoice = { issuedAt, dueDate, items: [], currency: 'NGN' } as unknown as Invoice;
  return getRepeatValues(invoice, today, 'Africa/Lagos');
}

describe('repeating an invoice', () => {
  it('starts a month after its local issue date', () => {
    expect(repeatInvoice('2027-01-10T23:30:00Z', '2027-01-25', '2027-01-11').startDate).toBe(
      '2027-02-11',
    );
  });

  it('starts at the next anniversary of an old invoice', () => {
    expect(repeatInvoice('2026-10-31T09:00:00Z', '2026-11-14', '2027-01-11').startDate).toBe(
      '2027-01-31',
    );
  });

  it('keeps its payment term', () => {
    expect(repeatInvoice('2027-01-01T09:00:00Z', '2027-01-31', '2027-01-11').paymentTermDays).toBe(
      30,
    );
  });

  it('uses the default term if it was issued after its due date', () => {
    expect(repeatInvoice('2027-01-10T09:00:00Z', '2027-01-05', '2027-01-11').paymentTermDays).toBe(
      14,
    );
  });
});
