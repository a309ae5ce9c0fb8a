/** Where the refresh token lives between launches. */
export interface TokenVault {
  /** Where the server keeps it in an HttpOnly cookie: the key without which that is useless. */
  cookieKey?: () => string;
  read: () => Promise<string | undefined>;
  write: (refreshToken: string) => Promise<void>;
  clear: () => Promise<void>;
}
