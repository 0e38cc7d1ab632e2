/** Maximums of one invoice. The app checks them too, because drafts are written offline. */
export const INVOICE_LIMITS = {
  itemCount: 100,
  descriptionLength: 200,
  quantity: 999_999,
  taxBasisPoints: 10_000,
  noteLength: 1000,
  paymentTermDays: 365,
};
