export type MoneyRoutes = {
  Invoice: { invoiceId: string };
};
