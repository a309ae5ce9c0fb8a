export interface CrashReports {
  /** Call once, before the app is registered. */
  startCrashReports(): void;
  reportError(error: unknown): void;
}
