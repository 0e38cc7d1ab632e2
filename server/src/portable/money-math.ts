const BASIS_POINTS_PER_UNIT = 10_000;

/** Computes `amountMinor × numerator / denominator` for non-negative integers, rounded half up. */
export function prorateAmount(amountMinor: number, numerator: number, denominator: number): number {
  const doubledProduct = 2n * BigInt(amountMinor) * BigInt(numerator);
  return Number((doubledProduct + BigInt(denominator)) / (2n * BigInt(denominator)));
}

export function applyBasisPoints(amountMinor: number, basisPoints: number): number {
  return prorateAmount(amountMinor, basisPoints, BASIS_POINTS_PER_UNIT);
}

export function sumAmounts(amountsMinor: readonly number[]): number {
  return amountsMinor.reduce((totalMinor, amountMinor) => totalMinor + amountMinor, 0);
}

export interface InvoiceLine {
  quantity: number;
  unitPriceMinor: number;
}

export type InvoiceTax =
  | { type: 'none' }
  | { type: 'amount'; amountMinor: number }
  | { type: 'rate'; basisPoints: number };

export interface InvoiceTotals {
  subtotalMinor: number;
  taxMinor: number;
  totalMinor: number;
}

export function calculateLineTotal(line: InvoiceLine): number {
  return line.quantity * line.unitPriceMinor;
}

function calculateTax(subtotalMinor: number, tax: InvoiceTax): number {
  switch (tax.type) {
    case 'none':
      return 0;
    case 'amount':
      return tax.amountMinor;
    case 'rate':
      return applyBasisPoints(subtotalMinor, tax.basisPoints);
  }
}

export function calculateInvoiceTotals(
  lines: readonly InvoiceLine[],
  tax: InvoiceTax,
): InvoiceTotals {
  const subtotalMinor = sumAmounts(lines.map(calculateLineTotal));
  const taxMinor = calculateTax(subtotalMinor, tax);
  return { subtotalMinor, taxMinor, totalMinor: subtotalMinor + taxMinor };
}
