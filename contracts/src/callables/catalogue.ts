export const CATALOGUE_REFUSAL_CODES = [] as const;

export const catalogueCallables = {};
