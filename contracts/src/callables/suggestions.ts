export const SUGGESTION_REFUSAL_CODES = [] as const;

export const suggestionCallables = {};
