import { extractText } from 'unpdf';
import { describe, expect, it } from 'vitest';
import { createOwner, type TestMember } from '../support/accounts.js';
import { Payer } from '../support/checkout.js';
import {
  createCustomer,
  createInvoice,
  createSentInvoice,
  recordOutsidePayment,
} from '../support/invoices.js';
import { startTestServer } from '../support/test-server.js';

const server = await startTestServer();

/** Returns the text of each page. A character without a glyph in the font is missing from it. */
async function readPages(pdf: Buffer) {
  return (await extractText(new Uint8Array(pdf))).text;
}

async function downloadPages(member: TestMember, invoiceId: string) {
  const { body } = await member.api
    .get(`/invoices/${invoiceId}/pdf`)
    .expect(200)
    .expect('content-type', 'application/pdf');
  return readPages(body);
}

describe('an invoice PDF', () => {
  it('shows the tax and total rounded half up', async () => {
    const owner = await createOwner(server);
    const { id } = await createSentInvoice(owner, {
      items: [{ description: 'Fabric', quantity: 1, unitPriceMinor: 100_300 }],
      tax: { type: 'rate', basisPoints: 750 },
    });

    const [page] = await downloadPages(owner, id);

    expect(page).toContain('Tax (7.5%) ₦75.23\nTotal ₦1,078.23');
  });

  it('has the glyphs of West African names and currencies', async () => {
    const owner = await createOwner(server, { businessName: 'Kwabena Ɔpɔku' });
    const customer = await createCustomer(owner, { name: 'Ọláyínká Ṣóbọ̀wálé' });
    const { id } = await createSentInvoice(owner, { customerId: customer.id, currency: 'GHS' });

    const [page] = await downloadPages(owner, id);

    // Text extraction inserts a space at the position adjustment of a combining accent.
    const text = page!.replaceAll(' ', '');
    expect(text).toContain('KwabenaƆpɔku');
    expect(text).toContain('ỌláyínkáṢóbọ̀wálé');
    expect(text).toContain('GH₵100.00');
  });

  it('omits emoji and keeps other symbols', async () => {
    const owner = await createOwner(server);
    const { id } = await createSentInvoice(owner, { note: 'Thanks🙏🏾❤️! Adire™' });

    const [page] = await downloadPages(owner, id);

    expect(page).toContain('Thanks! Adire™');
  });

  it('continues its items over numbered pages, each with the column headings', async () => {
    const owner = await createOwner(server);
    const descriptions = Array.from({ length: 60 }, (_, index) => `Roll ${index}`);
    const { id } = await createSentInvoice(owner, {
      items: descriptions.map((description) => ({ description, quantity: 1, unitPriceMinor: 100 })),
    });

    const pages = await downloadPages(owner, id);

    expect(pages.join('\n').match(/Roll \d+/g)).toEqual(descriptions);
    expect(pages).toEqual(
      [1, 2, 3].map((number) => expect.stringMatching(`UNIT PRICE[^]*Page ${number} of 3`)),
    );
  });

  it('shows the amount paid and the balance', async () => {
    const owner = await createOwner(server);
    const { id } = await createSentInvoice(owner, { allowsPartPayments: true });
    await recordOutsidePayment(owner, id, 4_000).expect(200);

    const [page] = await downloadPages(owner, id);

    expect(page).toContain('Paid −₦40.00\nAmount due ₦60.00');
  });

  it('marks a draft and gives it no pay URL', async () => {
    const owner = await createOwner(server);

    const [page] = await downloadPages(owner, (await createInvoice(owner)).id);

    expect(page).toContain('DRAFT');
    expect(page).not.toContain('PAY ONLINE');
  });

  it('is attached to the email, with the pay URL', async () => {
    const owner = await createOwner(server);
    const { id: customerId, email } = await createCustomer(owner);
    const { payUrl } = await createSentInvoice(owner, { customerId });

    const [attachment] = (await server.readMail(email))[0]!.attachments;

    expect(attachment!.filename).toBe('INV-0001.pdf');
    expect(await readPages(attachment!.content)).toEqual([expect.stringContaining(payUrl)]);
  });

  it('is the same at checkout as in the app', async () => {
    const owner = await createOwner(server);
    const { id, payUrl } = await createSentInvoice(owner);

    const { body } = await new Payer(server).openPage(`${payUrl}/pdf`).expect(200);

    expect(await readPages(body)).toEqual(await downloadPages(owner, id));
  });

  it('answers 404 to another business', async () => {
    const { id } = await createSentInvoice(await createOwner(server));
    const stranger = await createOwner(server);

    await stranger.api.get(`/invoices/${id}/pdf`).expect(404);
  });
});
