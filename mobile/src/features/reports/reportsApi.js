import { useDownload, useRead } from '../../api';

// A report aggregates every season, so it is reloaded on each visit and not on each result.
export const useReport = filters => useRead('/reports', { params: filters, keepPrevious: true });

export function useReportExport(filters) {
  const download = useDownload();
  return table => download(`pinnie-${table}.csv`, '/reports/export', { ...filters, table });
}
