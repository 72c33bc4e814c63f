export type ApplicationsRouteParams = {
  Applications: undefined;
  ApplicationDetail: { applicationId: string };
};

export const applicationsRoutes = null;
