import type { ParamListBase } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';
import type { Permission } from '../services/api';
import type { Routes } from '../types/routes';

/** `signedIn` covers both `member` (of the active business) and `noBusiness`. */
export type RouteAccess = 'signedOut' | 'signedIn' | 'noBusiness' | 'member';

export interface RouteDefinition<Props> {
  /** Imports the module whose default export is the screen. */
  load: () => Promise<{ default: ComponentType<Props> }>;
  /** The session state in which the route exists. Defaults to `member`. */
  access?: RouteAccess;
  /** A member who lacks it gets the no-permission state instead of the screen. */
  permission?: Permission;
  /** Deep link pattern after `tillwell://`, for example `invoices/:invoiceId`. */
  path?: string;
}

type ScreenPropsOf<Name> = Name extends keyof Routes ? NativeStackScreenProps<Routes, Name> : never;

export type RouteTable<AreaRoutes extends ParamListBase> = {
  [Name in keyof AreaRoutes]: RouteDefinition<ScreenPropsOf<Name>>;
};
