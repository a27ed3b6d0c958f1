export type QuotesRoutes = {
  /** Prices `drawingId` or copies the quote `copyOf`. With `send`, it goes straight on to sending the client's link. */
  NewQuote: { jobId: string; drawingId?: string; copyOf?: string; send?: 'true' };
  EditQuote: { quoteId: string };
  /** With `send`, the sheet that sends the link is open. */
  Quote: { quoteId: string; send?: 'true' };
  SignQuote: { quoteId: string };
  Prices: undefined;
  QuoteSettings: undefined;
};
