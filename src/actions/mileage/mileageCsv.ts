import { TEXT } from '../../constant/text';
import { convertFromMiles } from '../../domain/trips';
import { formatCsv } from '../../utils/csv';
import type { MileageReport } from './mileageReport';

/** A header and one row per trip. */
export function buildMileageCsv({
  rows,
  units,
  isBillingEnabled,
}: MileageReport): string {
  const { columns } = TEXT.mileage.report;
  const hasKilometers = units === 'km';
  const header = [
    columns.date,
    columns.destination,
    columns.purpose,
    columns.category,
    columns.miles,
    ...(hasKilometers ? [columns.kilometers] : []),
    columns.rate,
    columns.amount,
    columns.measurement,
    columns.measuredMiles,
    columns.reason,
    ...(isBillingEnabled
      ? [columns.payer, columns.cptCodes, columns.icdCodes]
      : []),
  ];
  const records = rows.map(row => [
    row.date,
    row.destination,
    row.purpose,
    row.category,
    row.miles.toFixed(2),
    ...(hasKilometers ? [convertFromMiles(row.miles, 'km').toFixed(2)] : []),
    row.centsPerMile === null ? '' : (row.centsPerMile / 100).toFixed(3),
    row.amountCents === null ? '' : (row.amountCents / 100).toFixed(2),
    row.measurement,
    row.measuredMiles?.toFixed(2) ?? '',
    row.reason,
    ...row.billingFields,
  ]);
  return formatCsv([header, ...records]);
}
