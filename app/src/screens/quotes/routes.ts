export type QuotesRoutes = {
  /** Prices `drawingId`, if given. With `send`, it goes straight on to sending the client's link. */
  NewQuote: { jobId: string; drawingId?: string; send?: 'true' };
  Quote: { quoteId: string };
};
