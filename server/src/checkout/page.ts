import { createHash } from 'node:crypto';
import type { FastifyReply } from 'fastify';
import { readTemplateFile, renderTemplate } from '../common/templates.js';
import type { SummaryRow } from '../invoices/invoice-summary.js';
import type { MoneyParts } from '../portable/money-text.js';
import type { FormValues } from './checkout-form.js';

/** A key of `templates/checkout/icons.json`. */
type IconName = string;

export interface PageNotice {
  icon: IconName;
  tone: 'brand' | 'warning' | 'danger' | 'neutral';
  title: string;
  message: string;
}

export interface PageForm {
  path: string;
  values: FormValues;
  errors: Record<string, string>;
  /** A refusal that belongs to no field. */
  alert?: string;
  amountField?: { label: string; hint?: string };
  hasNameField: boolean;
  methods: { value: string; label: string; icon: IconName }[];
  submitLabel: string;
}

export interface PageAction {
  label: string;
  url: string;
  method?: 'post';
  isPrimary?: boolean;
}

/** One checkout page. Every section is optional, and every value is escaped as text. */
export interface CheckoutPage {
  status: number;
  title: string;
  merchant?: { name: string; amount: MoneyParts | null; caption: string; pdfPath?: string };
  notice?: PageNotice;
  /** Values that the payer copies into a banking app or dials. */
  instructions?: SummaryRow[];
  rowGroups?: SummaryRow[][];
  note?: string | null;
  form?: PageForm;
  actions?: PageAction[];
  /** With JavaScript, the page reloads once this URL stops answering `pending`. */
  statusPath?: string;
}

const ASSETS = {
  style: readTemplateFile('checkout/page.css'),
  script: readTemplateFile('checkout/page.js'),
  icons: JSON.parse(readTemplateFile('checkout/icons.json')) as Record<IconName, string>,
};

function createHashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`;
}

const FIXED_POLICY = [
  "default-src 'none'",
  `style-src ${createHashSource(ASSETS.style)}`,
  `script-src ${createHashSource(ASSETS.script)}`,
  "connect-src 'self'",
  "font-src 'self'",
  'img-src data:',
  "base-uri 'none'",
  "frame-ancestors 'none'",
].join('; ');

/** @param redirectOrigins Browsers apply `form-action` to the redirect that follows a submission. */
export function sendPage(
  reply: FastifyReply,
  page: CheckoutPage,
  redirectOrigins: readonly string[] = [],
): void {
  const formSources = ["'self'", ...redirectOrigins].join(' ');
  void reply
    .status(page.status)
    .type('text/html; charset=utf-8')
    .header('content-security-policy', `${FIXED_POLICY}; form-action ${formSources}`)
    .send(renderTemplate('checkout/page', { ...page, ...ASSETS }));
}
