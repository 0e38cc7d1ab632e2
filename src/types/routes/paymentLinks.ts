export type PaymentLinksRoutes = {
  PaymentLinks: undefined;
  PaymentLinkDetail: { linkId: string };
  /** Edits `linkId`, or creates a link. */
  PaymentLinkEditor: { linkId: string } | undefined;
  QuickCharge: undefined;
  QuickChargeDetail: { chargeId: string };
};
