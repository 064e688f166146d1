export type MeetRoutes = Record<never, never>;
