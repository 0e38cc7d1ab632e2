export type SettingsRoutes = {
  Settings: undefined;
  Profile: undefined;
  ChangePassword: undefined;
  Pin: undefined;
  ResetPin: undefined;
  Biometrics: undefined;
  Devices: undefined;
  Notifications: undefined;
  EmailPreferences: undefined;
  Fees: undefined;
  Plan: undefined;
  DeleteAccount: undefined;
  DeleteBusiness: undefined;
};
