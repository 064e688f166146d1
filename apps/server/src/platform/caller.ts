export interface Caller {
  userId: string;
  sessionId: string;
}

/** Refuses a token that is unknown, and for `member` an account whose sign-up is unfinished. */
export type Authenticate = (token: string, access: 'session' | 'member') => Promise<Caller>;
