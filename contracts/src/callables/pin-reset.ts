export const PIN_RESET_REFUSAL_CODES = [
  /** The record is a staff record, or has permissions in the library system. */
  "PIN_CHANGE_FORBIDDEN",
  /** The library system's password policy refused the PIN. */
  "PIN_POLICY",
] as const;

export const pinResetCallables = {};
