export type AiRoutes = Record<never, never>;
