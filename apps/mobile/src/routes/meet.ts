export type MeetRoutes = {
  MeetCard: undefined;
  Waves: undefined;
  MeetSign: { conversationId: string };
  CheckIn: { planId: string };
};
