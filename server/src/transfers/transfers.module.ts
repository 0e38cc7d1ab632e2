import { Module } from '@nestjs/common';
import { BanksModule } from '../banks/banks.module.js';
import { BusinessesModule } from '../businesses/businesses.module.js';
import { RailOperationsModule } from '../rail-operations/rail-operations.module.js';
import { TransactionsModule } from '../transactions/transactions.module.js';
import { UsersModule } from '../users/users.module.js';
import { ApprovalPolicyService } from './approvals/approval-policy.service.js';
import { ApprovalRequestsService } from './approvals/approval-requests.service.js';
import { ApprovalsController } from './approvals/approvals.controller.js';
import { ApprovalsService } from './approvals/approvals.service.js';
import { QuotesController } from './quotes/quotes.controller.js';
import { QuotesService } from './quotes/quotes.service.js';
import { RecipientsController } from './recipients/recipients.controller.js';
import { RecipientsService } from './recipients/recipients.service.js';
import { ForecastService } from './schedules/forecast.service.js';
import { ScheduleEditingService } from './schedules/schedule-editing.service.js';
import { ScheduleQueriesService } from './schedules/schedule-queries.service.js';
import { ScheduleRunsService } from './schedules/schedule-runs.service.js';
import { ScheduleStateService } from './schedules/schedule-state.service.js';
import { SchedulesController } from './schedules/schedules.controller.js';
import { SchedulesService } from './schedules/schedules.service.js';
import { TransferExecutionService } from './transfer-execution.service.js';
import { TransferOutcomesService } from './transfer-outcomes.service.js';
import { TransfersController } from './transfers.controller.js';
import { TransfersService } from './transfers.service.js';

@Module({
  imports: [BanksModule, BusinessesModule, RailOperationsModule, TransactionsModule, UsersModule],
  controllers: [
    ApprovalsController,
    QuotesController,
    RecipientsController,
    SchedulesController,
    TransfersController,
  ],
  providers: [
    ApprovalPolicyService,
    ApprovalRequestsService,
    ApprovalsService,
    ForecastService,
    QuotesService,
    RecipientsService,
    ScheduleEditingService,
    ScheduleQueriesService,
    ScheduleRunsService,
    SchedulesService,
    ScheduleStateService,
    TransferExecutionService,
    TransferOutcomesService,
    TransfersService,
  ],
  exports: [SchedulesService],
})
export class TransfersModule {}
