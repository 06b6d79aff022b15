import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
import type { TrackPoint } from '../../src/domain/track';

export interface RecordedPoint extends TrackPoint {
  /** The cumulative true distance; NaN when the file has no `reference_m` column. */
  referenceMeters: number;
}

/** Reads a CSV file with the columns `at`, `lat`, `lng` and `accuracy_m`. */
export function readTrackFile(path: string): RecordedPoint[] {
  const { data } = Papa.parse<Record<string, string>>(
    readFileSync(path, 'utf8'),
    { header: true, skipEmptyLines: true },
  );
  return data.map((row, index) => {
    const fields = {
      timeMs: Date.parse(row.at),
      lat: parseFloat(row.lat),
      lng: parseFloat(row.lng),
      accuracyM: parseFloat(row.accuracy_m),
    };
    if (!Object.values(fields).every(Number.isFinite)) {
      throw new Error(
        `${path}: row=${
          index + 1
        } needs an ISO 8601 "at" and numeric "lat", "lng" and "accuracy_m"`,
      );
    }
    return {
      ...fields,
      isMocked: false,
      referenceMeters: Number(row.reference_m),
    };
  });
}
