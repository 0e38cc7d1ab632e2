import { Injectable, type StreamableFile } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import { getLocalDate } from '../common/local-date.js';
import type { Customer } from '../customers/customers.schemas.js';
import { CustomersService } from '../customers/customers.service.js';
import { readAllPages } from '../database/pagination.js';
import { InvoiceListService, type ListedInvoice } from '../invoices/invoice-list.service.js';
import type { InvoiceFilter } from '../invoices/invoices.schemas.js';
import { createAmountCell, createCsvFile, type CsvColumns } from './csv.js';
import type { CustomerExportQuery } from './exports.schemas.js';
import { INVOICE_STATUS_LABELS } from './labels.js';

@Injectable()
export class SalesExportsService {
  constructor(
    private readonly customers: CustomersService,
    private readonly invoiceList: InvoiceListService,
  ) {}

  exportInvoices(member: Member, filter: InvoiceFilter): StreamableFile {
    const { timeZone } = member.business;
    const columns: CsvColumns<ListedInvoice> = {
      Number: (invoice) => invoice.number,
      Status: (invoice) => INVOICE_STATUS_LABELS[invoice.status],
      Customer: (invoice) => invoice.customerName,
      Email: (invoice) => invoice.customerEmail,
      Issued: (invoice) => invoice.issuedAt && getLocalDate(invoice.issuedAt, timeZone),
      Due: (invoice) => invoice.dueDate,
      Closed: (invoice) => invoice.closedAt && getLocalDate(invoice.closedAt, timeZone),
      Currency: (invoice) => invoice.currency,
      Subtotal: (invoice) => createAmountCell(invoice.subtotalMinor, invoice.currency),
      Tax: (invoice) => createAmountCell(invoice.taxMinor, invoice.currency),
      Total: (invoice) => createAmountCell(invoice.totalMinor, invoice.currency),
      Paid: (invoice) => createAmountCell(invoice.amountPaidMinor, invoice.currency),
      'Amount due': ({ status, balanceMinor, currency }) =>
        createAmountCell(status === 'sent' || status === 'overdue' ? balanceMinor : 0, currency),
    };
    const invoices = readAllPages((page) =>
      this.invoiceList.selectPage(member, { ...filter, ...page }),
    );
    return createCsvFile('invoices.csv', columns, invoices);
  }

  exportCustomers(member: Member, query: CustomerExportQuery): StreamableFile {
    const columns: CsvColumns<Customer> = {
      Name: (customer) => customer.name,
      Email: (customer) => customer.email,
      Phone: (customer) => customer.phone,
      Country: (customer) => customer.country,
      Added: (customer) => getLocalDate(customer.createdAt, member.business.timeZone),
    };
    const customers = readAllPages((page) =>
      this.customers.listCustomers(member, { ...query, ...page }),
    );
    return createCsvFile('customers.csv', columns, customers);
  }
}
