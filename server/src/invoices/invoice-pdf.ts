import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import type { BusinessRow } from '../businesses/businesses.tables.js';
import { getCountryName } from '../common/countries.js';
import { formatAmount } from '../common/currencies.js';
import { readFont } from '../common/fonts.js';
import { formatLocalDate, getLocalDate } from '../common/local-date.js';
import { calculateLineTotal } from '../portable/money-math.js';
import { getBalanceMinor, type InvoiceStatus } from './invoice-state.js';
import { listSummaryRows } from './invoice-summary.js';
import type { InvoiceRow } from './invoices.tables.js';

interface InvoicePdfInput {
  invoice: InvoiceRow;
  business: BusinessRow;
  status: InvoiceStatus;
  /** Null if the invoice cannot be paid online. */
  payUrl: string | null;
  createdAt: Date;
}

type Document = PDFKit.PDFDocument;

const FONTS = { medium: readFont('Inter-Medium.ttf'), bold: readFont('Inter-Bold.ttf') };

const COLORS = {
  text: '#111813',
  heading: '#233a68',
  subtle: '#5b6b62',
  brand: '#15803d',
  brandTint: '#e3f4e8',
  danger: '#b42332',
  outline: '#e3e9e5',
};

const TEXT_STYLES = {
  title: { font: 'bold', size: 20, color: COLORS.heading },
  figure: { font: 'bold', size: 14, color: COLORS.text },
  strong: { font: 'bold', size: 10, color: COLORS.text },
  body: { font: 'medium', size: 10, color: COLORS.text },
  subtle: { font: 'medium', size: 10, color: COLORS.subtle },
  label: { font: 'bold', size: 8, color: COLORS.subtle },
  brand: { font: 'bold', size: 10, color: COLORS.brand },
  danger: { font: 'bold', size: 10, color: COLORS.danger },
};
type TextStyle = keyof typeof TEXT_STYLES;

// Lengths are in points, on an A4 page.
const MARGIN = 48;
const CONTENT_WIDTH = 499;
const FOOTER_HEIGHT = 24;
const ROW_PADDING = 8;
const LINE_GAP = 2;

interface Column {
  x: number;
  width: number;
  align: 'left' | 'right';
}

function defineColumn(offset: number, width: number, align: Column['align']): Column {
  return { x: MARGIN + offset, width, align };
}

const COLUMNS = {
  full: defineColumn(0, CONTENT_WIDTH, 'left'),
  left: defineColumn(0, 310, 'left'),
  right: defineColumn(330, 169, 'right'),
  description: defineColumn(0, 200, 'left'),
  quantity: defineColumn(205, 50, 'right'),
  unitPrice: defineColumn(260, 114, 'right'),
  amount: defineColumn(379, 120, 'right'),
  summaryLabel: defineColumn(235, 90, 'left'),
};

type Cell = [text: string, style: TextStyle, column: Column];

const STATUS_STAMPS: Record<InvoiceStatus, [text: string, style: TextStyle]> = {
  draft: ['DRAFT', 'subtle'],
  sent: ['', 'subtle'],
  overdue: ['OVERDUE', 'danger'],
  paid: ['PAID', 'brand'],
  cancelled: ['CANCELLED', 'danger'],
};

const EMOJI_PATTERN = /(?![©®™])[\p{Extended_Pictographic}\p{Emoji_Presentation}]|\u200d|\ufe0f/gu;

function applyStyle(document: Document, style: TextStyle): Document {
  const { font, size, color } = TEXT_STYLES[style];
  return document.font(font).fontSize(size).fillColor(color).lineGap(LINE_GAP);
}

/** Inter has no glyph for an emoji or a tab, and would draw a box. */
function removeUnprintable(text: string): string {
  return text.replace(EMOJI_PATTERN, '').replaceAll('\t', ' ');
}

function measureRow(document: Document, cells: Cell[]): number {
  return Math.max(
    ...cells.map(([text, style, { width }]) =>
      applyStyle(document, style).heightOfString(removeUnprintable(text), { width }),
    ),
  );
}

/** Draws `cells` side by side at the cursor, and moves it `gap` points below the tallest. */
function drawRow(document: Document, cells: Cell[], gap = 0): void {
  const top = document.y;
  const height = measureRow(document, cells);
  for (const [text, style, { x, width, align }] of cells) {
    applyStyle(document, style).text(removeUnprintable(text), x, top, { width, align });
  }
  document.y = top + height + gap;
}

function drawRule(document: Document): void {
  document.rect(MARGIN, document.y, CONTENT_WIDTH, 0.75).fill(COLORS.outline);
  document.y += ROW_PADDING;
}

/** Starts a page if fewer than `height` points remain, and returns whether it did. */
function breakPageIfNeeded(document: Document, height: number): boolean {
  const isFull = document.y + height > document.page.maxY();
  if (isFull) {
    document.addPage();
  }
  return isFull;
}

function getTitle(invoice: InvoiceRow): string {
  return invoice.number ? `Invoice ${invoice.number}` : 'Draft invoice';
}

function describeBusiness(business: BusinessRow): string {
  const { name, legalName, registrationNumber, streetAddress, city, country } = business;
  const lines = [
    legalName !== name && legalName,
    registrationNumber && `Registration number ${registrationNumber}`,
    [streetAddress, city, getCountryName(country)].filter(Boolean).join(', '),
  ];
  return lines.filter(Boolean).join('\n');
}

function drawHeader(document: Document, { invoice, business, status }: InvoicePdfInput): void {
  const { left, right } = COLUMNS;
  const issueDate = getLocalDate(invoice.issuedAt ?? invoice.createdAt, business.timeZone);
  const customerDetails = [
    invoice.customerEmail,
    invoice.customerPhone,
    getCountryName(invoice.customerCountry),
  ];
  drawRow(document, [
    [business.name, 'title', left],
    [getTitle(invoice), 'figure', right],
  ]);
  drawRow(
    document,
    [
      [describeBusiness(business), 'subtle', left],
      [...STATUS_STAMPS[status], right],
    ],
    28,
  );
  drawRow(
    document,
    [
      ['BILL TO', 'label', left],
      ['DUE DATE', 'label', right],
    ],
    4,
  );
  drawRow(document, [
    [invoice.customerName, 'strong', left],
    [formatLocalDate(invoice.dueDate), 'strong', right],
  ]);
  drawRow(
    document,
    [
      [customerDetails.filter(Boolean).join('\n'), 'subtle', left],
      [invoice.issuedAt ? `Issued ${formatLocalDate(issueDate)}` : '', 'subtle', right],
    ],
    28,
  );
}

function drawItems(document: Document, { items, currency }: InvoiceRow): void {
  const { description, quantity, unitPrice, amount } = COLUMNS;
  const headings: Cell[] = [
    ['ITEM', 'label', description],
    ['QTY', 'label', quantity],
    ['UNIT PRICE', 'label', unitPrice],
    ['AMOUNT', 'label', amount],
  ];
  drawRow(document, headings, ROW_PADDING);
  for (const item of items) {
    const cells: Cell[] = [
      [item.description, 'body', description],
      [item.quantity.toLocaleString('en'), 'body', quantity],
      [formatAmount(item.unitPriceMinor, currency), 'body', unitPrice],
      [formatAmount(calculateLineTotal(item), currency), 'strong', amount],
    ];
    if (breakPageIfNeeded(document, measureRow(document, cells) + 2 * ROW_PADDING)) {
      drawRow(document, headings, ROW_PADDING);
    }
    drawRule(document);
    drawRow(document, cells, ROW_PADDING - LINE_GAP);
  }
  drawRule(document);
}

function drawSummary(document: Document, { invoice, status }: InvoicePdfInput): void {
  const { summaryLabel, right } = COLUMNS;
  const rows = listSummaryRows(invoice);
  const [rowHeight, balanceHeight] = [20, 38];
  breakPageIfNeeded(document, rows.length * rowHeight + balanceHeight + 2 * ROW_PADDING);
  for (const { label, value } of rows) {
    drawRow(
      document,
      [
        [label, 'subtle', summaryLabel],
        [value, 'strong', right],
      ],
      6,
    );
  }
  const top = document.y + 4;
  const balanceMinor = status === 'cancelled' ? 0 : getBalanceMinor(invoice);
  const left = summaryLabel.x - 12;
  document
    .roundedRect(left, top, MARGIN + CONTENT_WIDTH + 12 - left, balanceHeight, 8)
    .fill(COLORS.brandTint);
  document.y = top + 13;
  drawRow(document, [['Amount due', 'strong', summaryLabel]]);
  document.y = top + 10;
  drawRow(document, [[formatAmount(balanceMinor, invoice.currency), 'figure', right]], 32);
}

/** `text` may continue on later pages. */
function drawSection(document: Document, heading: string, text: string, link?: string): void {
  const { x, width } = COLUMNS.full;
  breakPageIfNeeded(document, 44);
  drawRow(document, [[heading, 'label', COLUMNS.full]], 4);
  applyStyle(document, link ? 'brand' : 'body').text(removeUnprintable(text), x, document.y, {
    width,
    link,
  });
  document.y += 16;
}

function drawFooters(document: Document, invoice: InvoiceRow): void {
  const pageCount = document.bufferedPageRange().count;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    document.switchToPage(pageIndex);
    // Text below the bottom margin would start another page.
    document.page.margins.bottom = 0;
    document.y = document.page.height - MARGIN;
    drawRow(document, [
      [`${getTitle(invoice)} · Made with Tillwell`, 'label', COLUMNS.left],
      [`Page ${pageIndex + 1} of ${pageCount}`, 'label', COLUMNS.right],
    ]);
  }
}

export function renderInvoicePdf(input: InvoicePdfInput): Promise<Buffer> {
  const { invoice, business, payUrl } = input;
  const document = new PDFDocument({
    size: 'A4',
    margins: { top: MARGIN, left: MARGIN, right: MARGIN, bottom: MARGIN + FOOTER_HEIGHT },
    bufferPages: true,
    lang: 'en',
    info: { Title: getTitle(invoice), Author: business.name, CreationDate: input.createdAt },
  });
  document.registerFont('medium', FONTS.medium).registerFont('bold', FONTS.bold);
  drawHeader(document, input);
  drawItems(document, invoice);
  drawSummary(document, input);
  if (invoice.note) {
    drawSection(document, 'NOTE', invoice.note);
  }
  if (payUrl) {
    drawSection(document, 'PAY ONLINE', payUrl, payUrl);
  }
  drawFooters(document, invoice);
  document.end();
  return buffer(document);
}
