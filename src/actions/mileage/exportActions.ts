import type { DateRange } from '../../domain/months';
import type { Session } from '../../session/openSession';
import { buildMileageCsv } from './mileageCsv';
import { buildMileageHtml } from './mileageHtml';
import { loadMileageReport } from './mileageReport';

export type ExportFormat = 'pdf' | 'csv';

/** Opens the share sheet with the log of `range`. */
export async function exportMileage(
  { database, getState, services }: Session,
  range: DateRange,
  format: ExportFormat,
): Promise<void> {
  const { auth, settings } = getState();
  const report = await loadMileageReport(database, {
    range,
    units: settings.units,
    isBillingEnabled: settings.billingEnabled,
    clinicianName: auth.user?.displayName ?? '',
  });
  const fileName = `mileage-${range.firstDate}-to-${range.lastDate}.${format}`;
  await (format === 'csv'
    ? services.share.shareFile({
        fileName,
        mime: 'text/csv',
        content: buildMileageCsv(report),
      })
    : services.share.sharePdf({ fileName, html: buildMileageHtml(report) }));
}
