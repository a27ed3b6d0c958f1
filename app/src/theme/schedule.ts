export const scheduleSizes = {
  timeColumn: 46,
  dayMarker: 32,
  dot: 5,
  boardMinHeight: 420,
  /** A press becomes a drag after this much sideways movement. */
  dragThreshold: 8,
  /** The width of an empty Saturday or Sunday, relative to a weekday's. */
  quietDayFlex: 0.5,
  scene: 184,
  panelPicture: 236,
  bookingPicture: 240,
} as const;
