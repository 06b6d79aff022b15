import moment from 'moment';
import { TEXT } from '../../constant/text';
import {
  formatMoney,
  sumRange,
  sumTotals,
  type MileageTotals,
} from '../../domain/deduction';
import { getMonthRange, toMonth } from '../../domain/months';
import type { Units } from '../../domain/records';
import { convertFromMiles } from '../../domain/trips';
import { LIGHT_COLORS } from '../../utils/colors';
import { formatLongDate } from '../../utils/format';
import { escapeHtml } from '../../utils/escapeHtml';
import type { MileageReport, ReportRow } from './mileageReport';

const LABELS = TEXT.mileage.report;
const NUMBER_FORMAT = new Intl.NumberFormat('en-US', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

const { textPrimary, textSecondary, border, primary } = LIGHT_COLORS;
const STYLE = `
  @page { margin: 36pt; }
  body { margin: 0; font: 9pt/1.35 -apple-system, Roboto, Arial, sans-serif; color: ${textPrimary}; }
  h1 { margin: 0; font-size: 20pt; }
  h2 { margin: 16pt 0 4pt; font-size: 11pt; page-break-after: avoid; }
  p { margin: 2pt 0 8pt; color: ${textSecondary}; }
  table { width: 100%; border-collapse: collapse; }
  tr { page-break-inside: avoid; }
  th, td { padding: 3pt 5pt; text-align: left; vertical-align: top; }
  th { border-bottom: 1pt solid ${primary}; color: ${primary}; }
  td { border-bottom: 0.5pt solid ${border}; white-space: pre-wrap; word-break: break-word; }
  small { display: block; color: ${textSecondary}; font-size: 8pt; }
  .date, .number { white-space: nowrap; font-variant-numeric: tabular-nums; }
  .number { text-align: right; }
  .trips { table-layout: fixed; }
  .trips .date { width: 11%; }
  .trips .number { width: 7%; }
  .trips .destination { width: 16%; }
  .total td { border-top: 1pt solid ${primary}; border-bottom: 0; font-weight: bold; }
  .summary { margin-top: 12pt; }
  .summary td { border: 0.5pt solid ${border}; padding: 8pt; font-size: 14pt; font-weight: bold; }
  .summary small { font-weight: normal; }`;

interface Cell {
  text: string;
  detail?: string;
  kind?: 'number' | 'date' | 'destination';
}

function renderRow(tag: 'th' | 'td', cells: Cell[], className = ''): string {
  const content = cells.map(({ text, detail, kind = '' }) => {
    const small = detail ? `<small>${escapeHtml(detail)}</small>` : '';
    return `<${tag} class="${kind}">${escapeHtml(text)}${small}</${tag}>`;
  });
  return `<tr class="${className}">${content.join('')}</tr>`;
}

function renderTable(header: Cell[], rows: string[], className = ''): string {
  return `<table class="${className}"><thead>${renderRow(
    'th',
    header,
  )}</thead><tbody>${rows.join('')}</tbody></table>`;
}

function toNumberCell(text: string): Cell {
  return { text, kind: 'number' };
}

function formatExactDistance(miles: number, units: Units): string {
  return `${NUMBER_FORMAT.format(convertFromMiles(miles, units))} ${units}`;
}

function buildTotalCells(totals: MileageTotals, units: Units): Cell[] {
  const hasNoRate = totals.unratedCount > 0 && totals.amountCents === 0;
  return [
    totals.tripCount.toLocaleString('en-US'),
    formatExactDistance(totals.centimiles / 100, units),
    formatExactDistance(totals.businessCentimiles / 100, units),
    hasNoRate ? TEXT.mileage.summary.noRate : formatMoney(totals.amountCents),
  ].map(toNumberCell);
}

function renderTotals({ days, units }: MileageReport): string {
  const labels = [
    LABELS.trips,
    LABELS.distance,
    LABELS.businessDistance,
    TEXT.mileage.summary.deduction,
  ];
  const totalCells = buildTotalCells(sumTotals(days), units);
  const summary = `<table class="summary">${renderRow(
    'td',
    totalCells.map(({ text }, index) => ({ text, detail: labels[index] })),
  )}</table>`;
  const months = [...new Set(days.map(day => toMonth(day.date)))];
  if (months.length < 2) {
    return summary;
  }
  const monthRows = months.map(month =>
    renderRow('td', [
      { text: moment(month).format('MMMM YYYY') },
      ...buildTotalCells(sumRange(days, getMonthRange(month)), units),
    ]),
  );
  return `${summary}<h2>${LABELS.byMonth}</h2>${renderTable(
    [{ text: LABELS.month }, ...labels.map(toNumberCell)],
    [
      ...monthRows,
      renderRow('td', [{ text: LABELS.total }, ...totalCells], 'total'),
    ],
  )}`;
}

function buildTripCells(row: ReportRow, units: Units): Cell[] {
  const { measuredMiles, miles, centsPerMile, amountCents } = row;
  const measured =
    measuredMiles !== null && measuredMiles !== miles
      ? LABELS.formatMeasured(formatExactDistance(measuredMiles, units))
      : '';
  return [
    { text: row.date, kind: 'date' },
    { text: row.destination },
    {
      text: row.purpose,
      detail: [amountCents === null && row.category, ...row.billingFields]
        .filter(Boolean)
        .join(' · '),
    },
    {
      ...toNumberCell(NUMBER_FORMAT.format(miles)),
      detail: units === 'km' ? formatExactDistance(miles, units) : '',
    },
    toNumberCell(
      centsPerMile === null
        ? '–'
        : TEXT.mileage.rates.formatCents(centsPerMile),
    ),
    toNumberCell(amountCents === null ? '–' : formatMoney(amountCents)),
    {
      text: row.measurement,
      detail: [row.reason, measured].filter(Boolean).join('\n'),
    },
  ];
}

export function buildMileageHtml(report: MileageReport): string {
  const { rows, range, units, days } = report;
  const { columns } = LABELS;
  const { unratedCount } = sumTotals(days);
  const period = `${formatLongDate(range.firstDate)} – ${formatLongDate(
    range.lastDate,
  )}`;
  const footnotes = [
    LABELS.footnote,
    unratedCount > 0 ? TEXT.mileage.export.formatUnrated(unratedCount) : '',
  ];
  const tripTable = renderTable(
    [
      { text: columns.date, kind: 'date' },
      { text: columns.destination, kind: 'destination' },
      { text: columns.purpose },
      ...[columns.miles, columns.shortRate, columns.shortAmount].map(
        toNumberCell,
      ),
      { text: columns.measurement },
    ],
    rows.map(row => renderRow('td', buildTripCells(row, units))),
    'trips',
  );
  return `<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">
<title>${LABELS.title}</title><style>${STYLE}</style></head><body>
<h1>${LABELS.title}</h1><p>${escapeHtml(
    `${report.clinicianName} · ${period}`,
  )}</p>
${renderTotals(report)}
<h2>${LABELS.trips}</h2><p>${escapeHtml(footnotes.join(' '))}</p>${tripTable}
</body></html>`;
}
