import { Module } from '@nestjs/common';
import { CustomerImportsController } from './customer-imports.controller.js';
import { CustomerImportsService } from './customer-imports.service.js';

@Module({
  controllers: [CustomerImportsController],
  providers: [CustomerImportsService],
})
export class CustomerImportsModule {}
