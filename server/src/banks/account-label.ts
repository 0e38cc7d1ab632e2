/** Formats `0123454821` as `•••• 4821`. */
export function maskAccountNumber(accountNumber: string): string {
  return `•••• ${accountNumber.slice(-4)}`;
}

/** Returns, for example, `Niger Bank •••• 4821`. */
export function formatAccountLabel(account: { bankName: string; accountNumber: string }): string {
  return `${account.bankName} ${maskAccountNumber(account.accountNumber)}`;
}
