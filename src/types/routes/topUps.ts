export type TopUpsRoutes = {
  /** Starts from a batch's failed items (`retry`) or from all of them (`repeat`). */
  TopUp: { batchId: string; mode: 'retry' | 'repeat' } | undefined;
  TopUps: undefined;
  TopUpDetail: { batchId: string };
};
