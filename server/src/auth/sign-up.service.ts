import { Injectable } from '@nestjs/common';
import { SessionsService } from '../access/sessions.service.js';
import type { NewBusiness } from '../businesses/businesses.schemas.js';
import { BusinessesService } from '../businesses/businesses.service.js';
import { Clock } from '../common/clock.js';
import { Problem } from '../common/problem.js';
import { Secrets } from '../common/secrets.js';
import { Database } from '../database/database.js';
import type { Mail } from '../mail/mail.service.js';
import { UsersService } from '../users/users.service.js';
import { users } from '../users/users.tables.js';
import type { SessionToken, VerifyCredentials } from './auth.schemas.js';
import { OneTimeCodesService } from './one-time-codes.service.js';

const ALREADY_REGISTERED_MAIL: Omit<Mail, 'to'> = {
  subject: 'You already have a Tillwell account',
  heading: 'You already have an account',
  paragraphs: [
    'Someone tried to sign up with this email address. If that was you, open the app and choose Sign in. You can reset your password there, and add another business once you’re in.',
  ],
  footnote: 'If it wasn’t you, you can ignore this email. Your account hasn’t changed.',
};

@Injectable()
export class SignUpService {
  constructor(
    private readonly database: Database,
    private readonly clock: Clock,
    private readonly businesses: BusinessesService,
    private readonly codes: OneTimeCodesService,
    private readonly secrets: Secrets,
    private readonly sessions: SessionsService,
    private readonly usersService: UsersService,
  ) {}

  async sendCode(email: string, ipAddress: string): Promise<void> {
    const user = await this.usersService.findUserByEmail(email);
    const substituteMail = user && ALREADY_REGISTERED_MAIL;
    await this.codes.sendCode({ email, purpose: 'sign_up', ipAddress, substituteMail });
  }

  /** Creates a signed-in user. `business` is omitted for someone who is joining a team. */
  async createAccount(
    { email, password, code, deviceName }: VerifyCredentials,
    business?: NewBusiness,
  ): Promise<SessionToken> {
    await this.codes.consumeCode(email, 'sign_up', code);
    const passwordHash = await this.secrets.hashCredential(password);
    return this.database.runInTransaction(async (tx) => {
      const [user] = await tx
        .insert(users)
        .values({ email, passwordHash, createdAt: this.clock.now() })
        .onConflictDoNothing()
        .returning();
      if (!user) {
        throw Problem.conflict(
          'already_registered',
          'You already have an account. Please sign in.',
        );
      }
      if (business) {
        await this.businesses.createBusiness(tx, user.id, business);
      }
      return { token: await this.sessions.createSession(tx, user.id, deviceName) };
    });
  }
}
