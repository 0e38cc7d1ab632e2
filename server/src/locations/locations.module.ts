import { Module } from '@nestjs/common';
import { LocationTotalsService } from './location-totals.service.js';
import { LocationsController } from './locations.controller.js';
import { LocationsService } from './locations.service.js';

@Module({
  controllers: [LocationsController],
  providers: [LocationsService, LocationTotalsService],
})
export class LocationsModule {}
