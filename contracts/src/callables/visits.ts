export const VISIT_REFUSAL_CODES = [] as const;

export const visitCallables = {};
