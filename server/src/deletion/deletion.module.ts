import { Module } from '@nestjs/common';
import { AccessModule } from '../access/access.module.js';
import { AuthModule } from '../auth/auth.module.js';
import { RepeatInvoicesModule } from '../repeat-invoices/repeat-invoices.module.js';
import { TeamModule } from '../team/team.module.js';
import { TransfersModule } from '../transfers/transfers.module.js';
import { UsersModule } from '../users/users.module.js';
import { BusinessDeletionController } from './business-deletion.controller.js';
import { BusinessDeletionService } from './business-deletion.service.js';
import { UserDeletionController } from './user-deletion.controller.js';
import { UserDeletionService } from './user-deletion.service.js';

@Module({
  imports: [
    AccessModule,
    AuthModule,
    RepeatInvoicesModule,
    TeamModule,
    TransfersModule,
    UsersModule,
  ],
  controllers: [BusinessDeletionController, UserDeletionController],
  providers: [BusinessDeletionService, UserDeletionService],
})
export class DeletionModule {}
