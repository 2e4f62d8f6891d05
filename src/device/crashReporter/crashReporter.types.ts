export interface CrashReporter {
  reportError(error: unknown): void;
}

export interface CrashReportSettings {
  dsn: string;
  environment: string;
}
