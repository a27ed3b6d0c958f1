export const timesheetSizes = {
  /** One day of the hours grid, from the wide breakpoint. */
  gridDay: 50,
  deskGridDay: 76,
  gridTotal: 56,
  /** Columns of the team's table. */
  teamWeek: 348,
  deskTeamWeek: 420,
  teamTotal: 68,
  teamStatus: 124,
} as const;
