import { selectRows } from '@/storage/database/rows';
import type { ReportDetails, ReportSummary } from '@/types/report';
import type { SqlExecutor } from '@/types/services';

export function listReports(executor: SqlExecutor): Promise<ReportSummary[]> {
  return executor.queryRows<ReportSummary>(
    `SELECT id, status, result, customerName, siteStreet, sitePostcode, siteCity, inspectionDate,
      peakPowerKwp
    FROM reports ORDER BY createdAt DESC, rowid DESC`,
  );
}

export async function selectReportDetails(
  executor: SqlExecutor,
  reportId: string,
): Promise<ReportDetails | null> {
  const [report] = await selectRows(executor, 'reports', { id: reportId });
  if (!report) return null;
  return {
    report,
    moduleSpecs: await selectRows(executor, 'moduleSpecs', { reportId }),
    inverters: await selectRows(executor, 'inverters', { reportId }),
    checklistItems: await selectRows(executor, 'checklistItems', { reportId }),
    photos: await selectRows(executor, 'photos', { reportId }),
    strings: await selectRows(executor, 'strings', { reportId }),
    signatures: await selectRows(executor, 'signatures', { reportId }),
  };
}
