// The app and the server share one implementation of the account number rules.
export * from '../../server/src/portable/account-number';
