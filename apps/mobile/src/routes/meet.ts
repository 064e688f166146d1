export type MeetRoutes = {
  MeetCard: undefined;
  Waves: undefined;
};
