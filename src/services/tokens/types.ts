/** Where the refresh token lives between launches. */
export interface TokenVault {
  /** True where the server keeps it in an HttpOnly cookie, so the app never sees it. */
  usesCookie: boolean;
  read: () => Promise<string | undefined>;
  write: (refreshToken: string) => Promise<void>;
  clear: () => Promise<void>;
}
