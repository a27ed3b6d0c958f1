export type TermsRoutes = {
  HireTerms: { hireTermsId: string };
};
