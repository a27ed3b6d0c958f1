export type TermsRoutes = {
  /** With `isNew`, `termsId` need not exist yet: the record is created when the terms are first sent, printed or signed. */
  HireTerms: { jobId: string; termsId: string; isNew?: 'true' };
  TermsTemplates: undefined;
  /** Without `templateId`, adds a template, starting from the `starter` wording if given. */
  TermsTemplate: { templateId?: string; starter?: string } | undefined;
};
