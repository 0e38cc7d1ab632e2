import type { InStoreRoutes } from '../../types/routes/inStore';
import type { RouteTable } from '../RouteTable';

export const inStoreRoutes: RouteTable<InStoreRoutes> = {
  Locations: {
    load: () => import('../../screens/locations/LocationsScreen'),
    permission: 'location.view',
    path: 'locations',
  },
  LocationDetail: {
    load: () => import('../../screens/locations/LocationDetailScreen'),
    permission: 'location.view',
    path: 'locations/:locationId',
  },
  LocationEditor: {
    load: () => import('../../screens/locations/LocationEditorScreen'),
    permission: 'location.manage',
  },
  Terminals: {
    load: () => import('../../screens/terminals/TerminalsScreen'),
    permission: 'location.view',
    path: 'terminals',
  },
  TerminalDetail: {
    load: () => import('../../screens/terminals/TerminalDetailScreen'),
    permission: 'location.view',
    path: 'terminals/:terminalId',
  },
  RequestTerminals: {
    load: () => import('../../screens/terminals/RequestTerminalsScreen'),
    permission: 'terminal.request',
    path: 'request-terminals',
  },
  ActivateTerminal: {
    load: () => import('../../screens/terminals/ActivateTerminalScreen'),
    permission: 'terminal.request',
    path: 'terminal/:serial?',
  },
  TapToPay: {
    load: () => import('../../screens/tapToPay/TapToPayScreen'),
    permission: 'tap.accept',
    path: 'tap-to-pay',
  },
  TapPayment: {
    load: () => import('../../screens/tapToPay/TapPaymentScreen'),
    permission: 'tap.accept',
  },
  Scan: { load: () => import('../../screens/scan/ScanScreen'), path: 'scan' },
  MyCode: { load: () => import('../../screens/scan/MyCodeScreen'), path: 'my-code' },
};
