import { Controller, Delete, Get } from '@nestjs/common';
import { SessionsService } from '../access/sessions.service.js';
import type { Caller } from '../common/caller.js';
import {
  CurrentCaller,
  IdParam,
  RequireSession,
  Returns,
  ReturnsNoContent,
} from '../common/route.decorators.js';
import { Database } from '../database/database.js';
import { sessionListSchema, type SessionList } from './auth.schemas.js';

@Controller('v1')
export class SessionsController {
  constructor(
    private readonly database: Database,
    private readonly sessions: SessionsService,
  ) {}

  @Delete('auth/session')
  @RequireSession()
  @ReturnsNoContent()
  signOut(@CurrentCaller() caller: Caller): Promise<void> {
    return this.sessions.deleteSession(caller.userId, caller.sessionId);
  }

  @Get('me/sessions')
  @RequireSession()
  @Returns(sessionListSchema)
  async listSessions(@CurrentCaller() caller: Caller): Promise<SessionList> {
    return { items: await this.sessions.listSessions(caller) };
  }

  @Delete('me/sessions/:sessionId')
  @RequireSession()
  @ReturnsNoContent()
  deleteSession(
    @CurrentCaller() caller: Caller,
    @IdParam('sessionId') sessionId: string,
  ): Promise<void> {
    return this.sessions.deleteSession(caller.userId, sessionId);
  }

  @Delete('me/other-sessions')
  @RequireSession()
  @ReturnsNoContent()
  deleteOtherSessions(@CurrentCaller() caller: Caller): Promise<void> {
    return this.sessions.deleteOtherSessions(this.database.db, caller);
  }
}
