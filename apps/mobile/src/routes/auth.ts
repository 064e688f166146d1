/** Times are epoch milliseconds on the server's clock. */
export type SentCode = { phone: string; resendAt: number; lockedUntil: number };

export type AuthRoutes = {
  Welcome: undefined;
  CodeEntry: SentCode;
  DormantAccount: { phone: string; code: string };
  AcceptTerms: undefined;
};
