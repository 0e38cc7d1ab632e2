import { Controller, Get, Redirect } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import { IdParam, Public } from '../common/route.decorators.js';

/** A provider's return URL must be a web address, so this one leads from the browser to the app. */
@Controller('deposits')
@ApiExcludeController()
export class DepositReturnController {
  @Get(':depositId/return')
  @Public()
  @Redirect()
  redirectToApp(@IdParam('depositId') depositId: string): { url: string } {
    return { url: `tillwell://deposits/${depositId}` };
  }
}
