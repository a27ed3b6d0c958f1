export type SafetyRoutes = {
  SafetyDoc: { safetyDocId: string };
};
