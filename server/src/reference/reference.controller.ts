import { Controller, Get, Inject } from '@nestjs/common';
import { COUNTRIES } from '../common/countries.js';
import { CURRENCIES, CURRENCY_CODES } from '../common/currencies.js';
import { Public, Returns } from '../common/route.decorators.js';
import { CONFIG, type Config } from '../config/config.js';
import {
  AIRTIME_COUNTRIES,
  PAYOUT_COUNTRIES,
  TERMINAL_COUNTRIES,
} from '../pricing/approved-countries.js';
import { FEE_PRODUCTS, FEE_TABLE } from '../pricing/fee-table.js';
import { describeFee } from '../pricing/fees.js';
import { RailService } from '../rail/rail.service.js';
import {
  feeListSchema,
  referenceSchema,
  type FeeList,
  type Reference,
} from './reference.schemas.js';

@Controller('v1')
export class ReferenceController {
  constructor(
    @Inject(CONFIG) private readonly config: Config,
    private readonly rail: RailService,
  ) {}

  @Get('reference')
  @Public()
  @Returns(referenceSchema)
  getReference(): Reference {
    return {
      currencies: Object.values(CURRENCIES),
      countries: COUNTRIES,
      approvedCountries: {
        payouts: PAYOUT_COUNTRIES,
        terminals: TERMINAL_COUNTRIES,
        airtime: AIRTIME_COUNTRIES,
      },
      publicUrl: this.config.PUBLIC_URL,
      isRailAvailable: this.rail.isAvailable,
    };
  }

  @Get('fees')
  @Public()
  @Returns(feeListSchema)
  listFees(): FeeList {
    const items = CURRENCY_CODES.flatMap((currency) =>
      FEE_PRODUCTS.map((product) => ({
        currency,
        product,
        ...FEE_TABLE[currency][product],
        descriptionLines: describeFee(product, currency),
      })),
    );
    return { items };
  }
}
