export const APPLICATION_REFUSAL_CODES = [] as const;

export const applicationCallables = {};
