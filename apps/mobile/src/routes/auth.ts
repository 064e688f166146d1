export type AuthRoutes = {
  Welcome: undefined;
  /** Times are epoch milliseconds on the server's clock. */
  CodeEntry: { phone: string; resendAt: number; lockedUntil: number };
};
