import { Controller, Get, Query, type StreamableFile } from '@nestjs/common';
import { statementPeriodSchema, type StatementPeriod } from '../balances/statements.schemas.js';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  IdParam,
  RequirePermission,
  ReturnsFile,
} from '../common/route.decorators.js';
import { invoiceFilterSchema, type InvoiceFilter } from '../invoices/invoices.schemas.js';
import {
  transactionFiltersSchema,
  type TransactionFilters,
} from '../transactions/transactions.schemas.js';
import { customerExportQuerySchema, type CustomerExportQuery } from './exports.schemas.js';
import { MoneyExportsService } from './money-exports.service.js';
import { SalesExportsService } from './sales-exports.service.js';

/** Each export takes the filters and the permission of the list that it exports. */
@Controller(`${BUSINESS_PATH}/exports`)
export class ExportsController {
  constructor(
    private readonly money: MoneyExportsService,
    private readonly sales: SalesExportsService,
  ) {}

  @Get('transactions')
  @RequirePermission('payment.view', 'transaction.view')
  @ReturnsFile('text/csv')
  exportTransactions(
    @CurrentMember() member: Member,
    @Query({ schema: transactionFiltersSchema }) filters: TransactionFilters,
  ): Promise<StreamableFile> {
    return this.money.exportTransactions(member, filters);
  }

  @Get('settlements/:settlementId')
  @RequirePermission('settlement.view')
  @ReturnsFile('text/csv')
  exportSettlement(
    @CurrentMember() member: Member,
    @IdParam('settlementId') settlementId: string,
  ): Promise<StreamableFile> {
    return this.money.exportSettlement(member, settlementId);
  }

  @Get('statement')
  @RequirePermission('balance.view')
  @ReturnsFile('text/csv')
  exportStatement(
    @CurrentMember() member: Member,
    @Query({ schema: statementPeriodSchema }) period: StatementPeriod,
  ): StreamableFile {
    return this.money.exportStatement(member, period);
  }

  @Get('invoices')
  @RequirePermission('invoice.view')
  @ReturnsFile('text/csv')
  exportInvoices(
    @CurrentMember() member: Member,
    @Query({ schema: invoiceFilterSchema }) filter: InvoiceFilter,
  ): StreamableFile {
    return this.sales.exportInvoices(member, filter);
  }

  @Get('customers')
  @RequirePermission('customer.view')
  @ReturnsFile('text/csv')
  exportCustomers(
    @CurrentMember() member: Member,
    @Query({ schema: customerExportQuerySchema }) query: CustomerExportQuery,
  ): StreamableFile {
    return this.sales.exportCustomers(member, query);
  }
}
