import { Injectable } from '@nestjs/common';
import { SessionsService } from '../access/sessions.service.js';
import { BusinessesService } from '../businesses/businesses.service.js';
import { Clock } from '../common/clock.js';
import { Problem } from '../common/problem.js';
import { Secrets } from '../common/secrets.js';
import { Database } from '../database/database.js';
import type { Mail } from '../mail/mail.service.js';
import { RateLimitsService, type RateLimit } from '../rate-limits/rate-limits.service.js';
import { UsersService } from '../users/users.service.js';
import { users } from '../users/users.tables.js';
import type { SessionToken, SignIn, VerifySignUp } from './auth.schemas.js';
import { OneTimeCodesService } from './one-time-codes.service.js';

const SIGN_IN_IP_LIMIT: RateLimit = {
  name: 'sign_in_ip',
  maxCount: 100,
  windowSeconds: 900,
  isPerIp: true,
};

const ALREADY_REGISTERED_MAIL: Omit<Mail, 'to'> = {
  subject: 'You already have a Tillwell account',
  heading: 'You already have an account',
  paragraphs: [
    'Someone tried to sign up with this email address. If that was you, open the app and choose Sign in. You can reset your password there, and add another business once you’re in.',
  ],
  footnote: 'If it wasn’t you, you can ignore this email. Your account hasn’t changed.',
};

@Injectable()
export class AuthService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly businesses: BusinessesService,
    private readonly codes: OneTimeCodesService,
    private readonly rateLimits: RateLimitsService,
    private readonly secrets: Secrets,
    private readonly sessions: SessionsService,
    private readonly usersService: UsersService,
  ) {}

  async sendSignUpCode(email: string, ipAddress: string): Promise<void> {
    const user = await this.usersService.findUserByEmail(email);
    const substituteMail = user && ALREADY_REGISTERED_MAIL;
    await this.codes.sendCode({ email, purpose: 'sign_up', ipAddress, substituteMail });
  }

  async verifySignUp(input: VerifySignUp): Promise<SessionToken> {
    await this.codes.consumeCode(input.email, 'sign_up', input.code);
    const passwordHash = await this.secrets.hashCredential(input.password);
    return this.database.runInTransaction(async (tx) => {
      const [user] = await tx
        .insert(users)
        .values({ email: input.email, passwordHash, createdAt: this.clock.now() })
        .onConflictDoNothing()
        .returning();
      if (!user) {
        throw Problem.conflict(
          'already_registered',
          'You already have an account. Please sign in.',
        );
      }
      await this.businesses.createBusiness(tx, user.id, input);
      return { token: await this.sessions.createSession(tx, user.id, input.deviceName) };
    });
  }

  async signIn({ email, password, deviceName }: SignIn, ipAddress: string): Promise<SessionToken> {
    await this.rateLimits.consumeLimit(SIGN_IN_IP_LIMIT, ipAddress);
    const user = await this.usersService.findUserByPassword(email, password);
    if (!user) {
      throw Problem.invalidField(
        'password',
        'That email and password don’t match.',
        'credentials_incorrect',
      );
    }
    return { token: await this.sessions.createSession(this.database.db, user.id, deviceName) };
  }
}
