/** Who an access token speaks for. */
export interface Caller {
  userId: string;
  sessionId: string;
  hasProfile: boolean;
  tokenExpiresAt: Date;
}

/** Throws `unauthorized` unless the token is good and its sign-in still stands. */
export type Authenticate = (accessToken: string) => Promise<Caller>;
