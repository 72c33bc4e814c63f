export const PIN_RESET_REFUSAL_CODES = [] as const;

export const pinResetCallables = {};
