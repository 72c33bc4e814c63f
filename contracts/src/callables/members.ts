export const MEMBER_REFUSAL_CODES = [] as const;

export const memberCallables = {};
