export const drawingSizes = {
  paramsPanel: 324,
  checksPanel: 304,
  phonePanel: 336,
  tabletPanel: 420,
  gridCell: 24,
  /** The height that floating controls cover at the top and at the bottom of the canvas. */
  canvasControls: 56,
  pagerLabel: 64,
  cardPicture: 180,
  startingPicture: 124,
  wideStartingPicture: 168,
  progressBar: 8,
  loadSummary: 280,
  codeColumn: 120,
  weightColumn: 80,
  sparesField: 112,
} as const;

/** From this window width the editor shows parameters, canvas and checks side by side. */
export const THREE_COLUMN_BREAKPOINT = 1280;
