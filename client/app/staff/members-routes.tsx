export type MembersRouteParams = { Members: undefined; MemberDetail: { card: string } };

export const membersRoutes = null;
