import { Injectable } from '@nestjs/common';
import { eq } from 'drizzle-orm';
import { SessionsService } from '../access/sessions.service.js';
import type { Caller } from '../common/caller.js';
import { Secrets } from '../common/secrets.js';
import { Database, type DbTransaction } from '../database/database.js';
import { MailService } from '../mail/mail.service.js';
import { PinService } from '../users/pin.service.js';
import { createSecurityNotice } from '../users/security-notices.js';
import { UsersService } from '../users/users.service.js';
import { users, type UserRow } from '../users/users.tables.js';
import type { PasswordChange, PinReset, SessionToken, VerifyCredentials } from './auth.schemas.js';
import { OneTimeCodesService } from './one-time-codes.service.js';
import { SignInService } from './sign-in.service.js';

/** Replaces a password or a forgotten PIN. */
@Injectable()
export class CredentialsService {
  constructor(
    private readonly database: Database,
    private readonly codes: OneTimeCodesService,
    private readonly mail: MailService,
    private readonly pins: PinService,
    private readonly secrets: Secrets,
    private readonly sessions: SessionsService,
    private readonly signIns: SignInService,
    private readonly usersService: UsersService,
  ) {}

  /** Ends every session except the caller's. */
  async changePassword(
    caller: Caller,
    { currentPassword, password }: PasswordChange,
  ): Promise<void> {
    const user = await this.usersService.verifyPassword(
      caller.userId,
      currentPassword,
      'currentPassword',
    );
    const passwordHash = await this.secrets.hashCredential(password);
    await this.database.runInTransaction(async (tx) => {
      await this.storePassword(tx, user, passwordHash);
      await this.sessions.deleteOtherSessions(tx, caller);
    });
  }

  /** Ends every session and starts a new one. */
  async resetPassword({
    email,
    password,
    code,
    deviceName,
  }: VerifyCredentials): Promise<SessionToken> {
    const user = await this.signIns.authenticateByCode(email, 'password_reset', code);
    const passwordHash = await this.secrets.hashCredential(password);
    await this.usersService.resetPasswordFailures(email);
    return this.database.runInTransaction(async (tx) => {
      await this.storePassword(tx, user, passwordHash);
      await this.sessions.deleteUserSessions(tx, user.id);
      return { token: await this.sessions.createSession(tx, user.id, deviceName) };
    });
  }

  async sendPinResetCode(userId: string, password: string, ipAddress: string): Promise<void> {
    const { email } = await this.usersService.verifyPassword(userId, password);
    await this.codes.sendCode({ email, purpose: 'pin_reset', ipAddress });
  }

  async resetPin(userId: string, { password, code, pin }: PinReset): Promise<void> {
    const user = await this.usersService.verifyPassword(userId, password);
    await this.codes.consumeCode(user.email, 'pin_reset', code);
    await this.pins.replacePin(user, pin);
  }

  private async storePassword(
    tx: DbTransaction,
    user: UserRow,
    passwordHash: string,
  ): Promise<void> {
    await this.usersService.lockAuthenticatedUser(tx, user);
    await tx.update(users).set({ passwordHash }).where(eq(users.id, user.id));
    this.mail.enqueueMail(tx, createSecurityNotice(user.email, 'password_changed'));
  }
}
