export type SiteRoutes = {
  Scaffold: { scaffoldId: string };
  ScaffoldForm: { jobId: string; scaffoldId?: string };
  HandoverForm: { scaffoldId: string };
  Handover: { handoverId: string };
  InspectionForm: { scaffoldId: string };
  Inspection: { inspectionId: string };
  ScanTag: undefined;
  InspectionReminders: undefined;
};
