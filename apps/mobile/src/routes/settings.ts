export type SettingsRoutes = {
  EditProfile: undefined;
  Blocked: undefined;
  CommunityRules: undefined;
  Privacy: undefined;
  Devices: undefined;
  ChangeNumber: undefined;
  ExportData: undefined;
  DeleteAccount: undefined;
};
