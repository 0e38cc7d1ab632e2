import { Body, Controller, Delete, Get, Post, Put, Query } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import {
  BUSINESS_PATH,
  CurrentMember,
  IdParam,
  RequirePermission,
  Returns,
  ReturnsNoContent,
} from '../common/route.decorators.js';
import { LocationTotalsService } from './location-totals.service.js';
import {
  locationInputSchema,
  locationListSchema,
  locationOverviewSchema,
  locationSchema,
  totalsQuerySchema,
  type Location,
  type LocationInput,
  type LocationList,
  type LocationOverview,
  type TotalsQuery,
} from './locations.schemas.js';
import { LocationsService } from './locations.service.js';

@Controller(BUSINESS_PATH)
export class LocationsController {
  constructor(
    private readonly locations: LocationsService,
    private readonly totals: LocationTotalsService,
  ) {}

  @Get('locations')
  @RequirePermission('location.view')
  @Returns(locationListSchema)
  async listLocations(@CurrentMember() member: Member): Promise<LocationList> {
    return { items: await this.locations.listLocations(member) };
  }

  @Get('location-totals')
  @RequirePermission('location.view')
  @Returns(locationOverviewSchema)
  getLocationTotals(
    @CurrentMember() member: Member,
    @Query({ schema: totalsQuerySchema }) query: TotalsQuery,
  ): Promise<LocationOverview> {
    return this.totals.getOverview(member, query);
  }

  @Post('locations')
  @RequirePermission('location.manage')
  @Returns(locationSchema)
  createLocation(
    @CurrentMember() member: Member,
    @Body({ schema: locationInputSchema }) body: LocationInput,
  ): Promise<Location> {
    return this.locations.createLocation(member, body);
  }

  @Put('locations/:locationId')
  @RequirePermission('location.manage')
  @Returns(locationSchema)
  updateLocation(
    @CurrentMember() member: Member,
    @IdParam('locationId') locationId: string,
    @Body({ schema: locationInputSchema }) body: LocationInput,
  ): Promise<Location> {
    return this.locations.updateLocation(member, locationId, body);
  }

  @Delete('locations/:locationId')
  @RequirePermission('location.manage')
  @ReturnsNoContent()
  deleteLocation(
    @CurrentMember() member: Member,
    @IdParam('locationId') locationId: string,
  ): Promise<void> {
    return this.locations.deleteLocation(member, locationId);
  }
}
