import type { CurrencyCode } from '../../services/api';

export type SettlementsRoutes = {
  Balances: undefined;
  Statement: { currency: CurrencyCode };
  AddMoney: { currency?: CurrencyCode; amountMinor?: number } | undefined;
  Deposit: { depositId: string };
  Refund: { transactionId: string };
  Settlements: undefined;
  SettlementDetail: { settlementId: string };
  SettlementAccounts: undefined;
  AddSettlementAccount: { currency?: CurrencyCode } | undefined;
};
