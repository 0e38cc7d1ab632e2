import { Module } from '@nestjs/common';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { InvoicesModule } from '../invoices/invoices.module.js';
import { RepeatInvoicesController } from './repeat-invoices.controller.js';
import { RepeatInvoicesService } from './repeat-invoices.service.js';
import { SeriesQueriesService } from './series-queries.service.js';
import { SeriesRunsService } from './series-runs.service.js';
import { SeriesStateService } from './series-state.service.js';

@Module({
  imports: [BusinessesModule, InvoicesModule],
  controllers: [RepeatInvoicesController],
  providers: [RepeatInvoicesService, SeriesQueriesService, SeriesRunsService, SeriesStateService],
  exports: [RepeatInvoicesService],
})
export class RepeatInvoicesModule {}
