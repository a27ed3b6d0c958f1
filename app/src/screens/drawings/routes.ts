export type DrawingsRoutes = {
  NewDrawing: { jobId: string };
  Drawing: { drawingId: string };
  LoadList: { drawingId: string };
};
