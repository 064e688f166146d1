export type SettingsRoutes = {
  EditProfile: undefined;
  Blocked: undefined;
  CommunityRules: undefined;
  Privacy: undefined;
  DeleteAccount: undefined;
};
