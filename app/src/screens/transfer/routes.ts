export type TransferRoutes = {
  Transfer: undefined;
};
