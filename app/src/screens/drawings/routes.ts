export type DrawingsRoutes = {
  NewDrawing: { jobId: string };
  Drawing: { drawingId: string };
  LayherParts: undefined;
  LoadList: { drawingId: string };
};
