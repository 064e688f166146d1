export type PollRoutes = Record<never, never>;
