export type ReportTabName = 'goals' | 'sales' | 'commission';

export type ReportRoutes = {
  Reports: { tab?: Exclude<ReportTabName, 'sales'> } | undefined;
};
