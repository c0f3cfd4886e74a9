export interface LogSink {
  warn(...values: unknown[]): void;
  error(...values: unknown[]): void;
}
