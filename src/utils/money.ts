// The app and the server share one implementation of amount parsing, formatting and totals.
export * from '../../server/src/portable/money-math';
export * from '../../server/src/portable/money-text';
