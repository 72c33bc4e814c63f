export const CIRCULATION_REFUSAL_CODES = [] as const;

export const circulationCallables = {};
