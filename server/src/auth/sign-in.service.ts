import { Injectable } from '@nestjs/common';
import { SessionsService } from '../access/sessions.service.js';
import { Problem } from '../common/problem.js';
import { Database } from '../database/database.js';
import { MailService, type Mail } from '../mail/mail.service.js';
import { RateLimitsService, type RateLimit } from '../rate-limits/rate-limits.service.js';
import { createSecurityNotice } from '../users/security-notices.js';
import { UsersService } from '../users/users.service.js';
import type { UserRow } from '../users/users.tables.js';
import type { CodeSignIn, SessionToken, SignIn } from './auth.schemas.js';
import { createExpiredCodeProblem, OneTimeCodesService } from './one-time-codes.service.js';

type SignInPurpose = 'sign_in' | 'password_reset';

const IP_LIMIT: RateLimit = {
  name: 'sign_in_ip',
  maxCount: 100,
  windowSeconds: 900,
  isPerIp: true,
};

const NOT_REGISTERED_MAIL: Omit<Mail, 'to'> = {
  subject: 'There’s no Tillwell account for this address',
  heading: 'We couldn’t find your account',
  paragraphs: [
    'Someone asked for a code for this email address, but it has no Tillwell account. If that was you, try another address, or open the app and create an account.',
  ],
  footnote: 'If it wasn’t you, you can ignore this email.',
};

@Injectable()
export class SignInService {
  constructor(
    private readonly database: Database,
    private readonly codes: OneTimeCodesService,
    private readonly mail: MailService,
    private readonly rateLimits: RateLimitsService,
    private readonly sessions: SessionsService,
    private readonly users: UsersService,
  ) {}

  async signInWithPassword(
    { email, password, deviceName }: SignIn,
    ipAddress: string,
  ): Promise<SessionToken> {
    await this.rateLimits.consumeLimit(IP_LIMIT, ipAddress);
    const user = await this.users.findUserByPassword(email, password);
    if (!user) {
      throw Problem.invalidField(
        'password',
        'That email and password don’t match.',
        'credentials_incorrect',
      );
    }
    return this.startSession(user, deviceName);
  }

  async signInWithCode({ email, code, deviceName }: CodeSignIn): Promise<SessionToken> {
    return this.startSession(await this.authenticateByCode(email, 'sign_in', code), deviceName);
  }

  async sendCode(email: string, purpose: SignInPurpose, ipAddress: string): Promise<void> {
    const user = await this.users.findUserByEmail(email);
    const substituteMail = user ? undefined : NOT_REGISTERED_MAIL;
    await this.codes.sendCode({ email, purpose, ipAddress, substituteMail });
  }

  async authenticateByCode(email: string, purpose: SignInPurpose, code: string): Promise<UserRow> {
    await this.codes.consumeCode(email, purpose, code);
    const user = await this.users.findUserByEmail(email);
    if (!user) {
      // The user was deleted after the code was sent.
      throw createExpiredCodeProblem();
    }
    return user;
  }

  private startSession(user: UserRow, deviceName: string): Promise<SessionToken> {
    return this.database.runInTransaction(async (tx) => {
      await this.users.lockAuthenticatedUser(tx, user);
      const rows = [{ label: 'Device', value: deviceName }];
      this.mail.enqueueMail(tx, createSecurityNotice(user.email, 'signed_in', rows));
      return { token: await this.sessions.createSession(tx, user.id, deviceName) };
    });
  }
}
