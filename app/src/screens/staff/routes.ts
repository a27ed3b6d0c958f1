export type StaffRoutes = {
  Staff: undefined;
  /** Without `userId`, adds a person. `access: 'none'` starts the form without a login. */
  Person: { userId?: string; access?: 'none' } | undefined;
};
