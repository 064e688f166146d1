export type AiRoutes = { AiSettings: undefined };
