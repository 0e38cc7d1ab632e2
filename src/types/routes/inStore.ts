import type { LocationPeriod } from '../../services/api';

export type InStoreRoutes = {
  Locations: undefined;
  LocationDetail: { locationId: string; period?: LocationPeriod };
  LocationEditor: { locationId: string } | undefined;
  Terminals: undefined;
  TerminalDetail: { terminalId: string };
  RequestTerminals: { locationId: string } | undefined;
  ActivateTerminal: { serial?: string } | undefined;
  TapToPay: { amountMinor: number } | undefined;
  TapPayment: { paymentId: string };
  Scan: undefined;
  MyCode: undefined;
};
