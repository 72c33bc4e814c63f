type LogFields = Record<string, string | number | boolean | null | undefined>;

/** Never pass a PIN, a reset code, a mobile number or a raw library-system error. */
export interface Logger {
  info(message: string, fields: LogFields): void;
  warn(message: string, fields: LogFields): void;
  error(message: string, fields: LogFields): void;
}
