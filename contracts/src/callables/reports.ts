export const REPORT_REFUSAL_CODES = [] as const;

export const reportCallables = {};
