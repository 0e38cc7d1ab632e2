import { Injectable } from '@nestjs/common';
import type { Member } from '../common/caller.js';
import { getCountryCurrency } from '../common/countries.js';
import { Problem } from '../common/problem.js';
import { findAccountNumberError } from '../portable/account-number.js';
import type { Bank, BankAccount } from '../rail/payment-rail.js';
import { RailService } from '../rail/rail.service.js';
import { RateLimitsService, type RateLimit } from '../rate-limits/rate-limits.service.js';
import type { VerifiedBankAccount } from './banks.schemas.js';

/** A lookup reveals a stranger's name, so each user's rate is limited. */
const LOOKUP_LIMIT: RateLimit = { name: 'bank_account_lookup', maxCount: 60, windowSeconds: 600 };

/** Calls the rail, so none of its methods may run inside a database transaction. */
@Injectable()
export class BanksService {
  constructor(
    private readonly rail: RailService,
    private readonly rateLimits: RateLimitsService,
  ) {}

  async listBanks(country: string): Promise<Bank[]> {
    const banks = await this.rail.callAdapter((adapter) => adapter.accounts.listBanks(country));
    return banks.toSorted((first, second) => first.name.localeCompare(second.name, 'en'));
  }

  /** Returns the account with its holder's name, or throws a 422 problem on the wrong field. */
  async verifyAccount(
    member: Pick<Member, 'userId'>,
    { country, bankCode, accountNumber }: BankAccount,
  ): Promise<VerifiedBankAccount> {
    const formatError = findAccountNumberError(country, accountNumber);
    if (formatError) {
      throw Problem.invalidField('accountNumber', formatError);
    }
    await this.rateLimits.consumeLimit(LOOKUP_LIMIT, member.userId);
    const bank = (await this.listBanks(country)).find(({ code }) => code === bankCode);
    if (!bank) {
      throw Problem.invalidField('bankCode', 'Choose a bank from the list.');
    }
    const account = { country, bankCode, accountNumber };
    const accountName = await this.rail.callAdapter((adapter) =>
      adapter.accounts.findAccountName(account),
    );
    if (accountName === null) {
      const message = `${bank.name} has no account with this number.`;
      throw Problem.invalidField('accountNumber', message, 'bank_account_not_found');
    }
    return { ...account, currency: getCountryCurrency(country), bankName: bank.name, accountName };
  }
}
