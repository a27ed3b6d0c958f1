export type TimesheetsRoutes = {
  Timesheet: { userId: string; weekStart: string };
};
