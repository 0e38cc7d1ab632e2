import { Module } from '@nestjs/common';
import { UsersModule } from '../users/users.module.js';
import { BusinessDetailsService } from './business-details.service.js';
import { BusinessDirectoryService } from './business-directory.service.js';
import { BusinessesController } from './businesses.controller.js';
import { BusinessesService } from './businesses.service.js';
import { ProfileChecklistService } from './profile-checklist.service.js';
import { VerificationService } from './verification.service.js';

@Module({
  imports: [UsersModule],
  controllers: [BusinessesController],
  providers: [
    BusinessDetailsService,
    BusinessDirectoryService,
    BusinessesService,
    ProfileChecklistService,
    VerificationService,
  ],
  exports: [
    BusinessDetailsService,
    BusinessDirectoryService,
    BusinessesService,
    ProfileChecklistService,
    VerificationService,
  ],
})
export class BusinessesModule {}
