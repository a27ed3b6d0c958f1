export type SiteRoutes = {
  Scaffold: { scaffoldId: string };
};
