import { TEXT } from '../../constant/text';
import type { Database } from '../../database/Database';
import { listTripNotes, listTrips } from '../../database/tripRepository';
import {
  computeAmountCents,
  findRate,
  type DailyTotals,
} from '../../domain/deduction';
import type { DateRange } from '../../domain/months';
import type { Patient, Trip, Units } from '../../domain/records';
import { getTripStatus } from '../../domain/trips';
import { loadTotals } from './mileageQueries';

export interface ReportRow
  extends Pick<Trip, 'date' | 'miles' | 'measuredMiles' | 'purpose'> {
  destination: string;
  category: string;
  centsPerMile: number | null;
  amountCents: number | null;
  measurement: string;
  reason: string;
  /** Payer, CPT codes and ICD-10 codes; empty when billing is off. */
  billingFields: string[];
}

export interface ReportOptions {
  range: DateRange;
  units: Units;
  isBillingEnabled: boolean;
  clinicianName: string;
}

export interface MileageReport extends ReportOptions {
  rows: ReportRow[];
  days: DailyTotals[];
}

const LETTER_OR_DIGIT = 'A-Za-z0-9\\u00C0-\\u024F';

function replacePhrase(text: string, phrase: string, replacement: string) {
  const escapedPhrase = phrase.trim().replace(/[.*+?^${}()|[\]\\]/g, '\\$&');
  const pattern = `(^|[^${LETTER_OR_DIGIT}])${escapedPhrase}(?![${LETTER_OR_DIGIT}])`;
  return escapedPhrase.length < 2
    ? text
    : text.replace(new RegExp(pattern, 'gi'), `$1${replacement}`);
}

/** Removes the street address and name of the trip's patient from text that the user typed. */
function removePatientDetails(text: string, patient: Patient | null): string {
  if (!patient || text === '') {
    return text;
  }
  const { firstName, lastName, address } = patient;
  const labels = TEXT.mileage.report;
  return [`${firstName} ${lastName}`, firstName, lastName].reduce(
    (result, name) => replacePhrase(result, name, labels.patient),
    replacePhrase(text, address.split(',')[0], labels.address),
  );
}

function describeMeasurement(trip: Trip): string {
  const status = getTripStatus(trip);
  const label = TEXT.mileage.statuses[status];
  return status === 'needs_review'
    ? `${label}: ${TEXT.mileage.formatReviewReasons(trip.reviewReasons)}`
    : label;
}

export async function loadMileageReport(
  database: Database,
  options: ReportOptions,
): Promise<MileageReport> {
  const { range, isBillingEnabled } = options;
  const [{ rates, days }, entries, notes] = await Promise.all([
    loadTotals(database, range),
    listTrips(database, range),
    isBillingEnabled ? listTripNotes(database, range) : [],
  ]);
  const notesByVisitId = new Map(notes.map(note => [note.visitId, note]));
  const rows = entries.map(({ trip, patient }): ReportRow => {
    const rate = findRate(rates, trip.date);
    const amountCents = computeAmountCents(trip, rate);
    const note = notesByVisitId.get(trip.visitId ?? '');
    return {
      date: trip.date,
      miles: trip.miles,
      measuredMiles: trip.measuredMiles,
      purpose: trip.purpose,
      destination: `${trip.destinationCity} ${trip.destinationZip}`.trim(),
      category: TEXT.mileage.categories[trip.category],
      centsPerMile: rate && amountCents !== null ? rate.centsPerMile : null,
      amountCents,
      measurement: describeMeasurement(trip),
      reason: removePatientDetails(trip.reason ?? '', patient),
      billingFields: isBillingEnabled
        ? [
            patient?.payer ?? '',
            note?.cptCodes?.join(' ') ?? '',
            note?.icdCodes?.join(' ') ?? '',
          ]
        : [],
    };
  });
  return { ...options, rows, days };
}
