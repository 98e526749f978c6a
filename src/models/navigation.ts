export type TabParams = {
  Sizer: undefined;
  Roofline: undefined;
  Order: undefined;
  Profiles: undefined;
};

export type TabName = keyof TabParams;

export type StackParams = {
  Tabs: { screen: TabName } | undefined;
  RoofArea: undefined;
  Outlets: undefined;
  HangingPlan: undefined;
  Calculation: undefined;
  SizingMethod: undefined;
  Jobs: undefined;
  JobDetails: { jobId?: string };
  StockLengths: undefined;
  Prices: undefined;
  CustomLine: { lineId?: string };
  Backup: undefined;
};
