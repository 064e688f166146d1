export type PulseRoutes = Record<never, never>;
