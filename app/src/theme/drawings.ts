export const drawingSizes = {
  paramsPanel: 324,
  checksPanel: 304,
  minPhoneFields: 200,
  maxPhoneFields: 284,
  tabletPanel: 400,
  gridCell: 24,
  /** The height that the view tabs cover at the top of the canvas. */
  canvasControls: 56,
  viewTabs: 260,
  /** From this width the figure strip has room for every figure. */
  roomyFigures: 540,
  cardPicture: 180,
  startingPicture: 124,
  wideStartingPicture: 168,
  progressBar: 8,
  codeColumn: 120,
  weightColumn: 80,
  sparesField: 112,
} as const;

/** From this window width the editor shows parameters, canvas and checks side by side. */
export const THREE_COLUMN_BREAKPOINT = 1280;
