import type { Coordinate } from '../domain/distance';
import {
  getCellSize,
  getMarkerBounds,
  type MapBounds,
  type MapRegion,
  type PinCluster,
} from '../domain/mapLayout';
import type { Patient } from '../domain/records';
import type { Database } from './Database';

/** Below SQLite's limit of 999 parameters. */
const MAX_ID_COUNT = 500;
const MAX_UNCLUSTERED_COUNT = 120;

const WORLD: MapBounds = { south: -90, north: 90, west: -180, east: 180 };
const BOUNDS_COLUMNS =
  'MIN(lat) AS south, MAX(lat) AS north, MIN(lng) AS west, MAX(lng) AS east';
// The offsets keep the quotients positive, where CAST rounds down. One key sorts faster than two.
const CELL_KEY = `CAST((lat + 90) / CAST(? AS REAL) AS INTEGER) * 1000
  + CAST((lng + 180) / CAST(? AS REAL) AS INTEGER)`;

/** The text after FROM, which the index patients_by_pin covers, and its parameters. */
function selectPins(
  { south, north, west, east }: MapBounds,
  excludedIds: string[],
) {
  const ids = excludedIds.slice(0, MAX_ID_COUNT);
  return {
    source: `patients WHERE lat BETWEEN ? AND ? AND lng BETWEEN ? AND ? AND is_deleted = 0
      AND id NOT IN (${ids.map(() => '?').join()})`,
    parameters: [south, north, west, east, ...ids],
  };
}

/** The bounds of the caseload's pins, or null if it has none. */
export async function getPinBounds(
  database: Database,
): Promise<MapBounds | null> {
  const { source, parameters } = selectPins(WORLD, []);
  const [bounds] = await database.query<MapBounds>(
    `SELECT ${BOUNDS_COLUMNS} FROM ${source}`,
    parameters,
  );
  return bounds.south === null ? null : bounds;
}

/**
 * The pins in and around `region`, merged on a grid when there are many, so that the number of
 * markers is bounded whatever the caseload. Pins on one spot always merge.
 */
export async function listPinClusters(
  database: Database,
  region: MapRegion,
  excludedIds: string[],
): Promise<PinCluster[]> {
  const { source, parameters } = selectPins(
    getMarkerBounds(region),
    excludedIds,
  );
  const excessPins = await database.query(
    `SELECT 1 FROM ${source} LIMIT 1 OFFSET ${MAX_UNCLUSTERED_COUNT}`,
    parameters,
  );
  const hasGrid = excessPins.length > 0;
  const cellSize = [region.latSpan, region.lngSpan].map(getCellSize);
  const rows = await database.query<MapBounds & { idList: string }>(
    `SELECT GROUP_CONCAT(id) AS idList, ${BOUNDS_COLUMNS} FROM ${source}
     GROUP BY ${hasGrid ? CELL_KEY : 'lat, lng'}`,
    hasGrid ? [...parameters, ...cellSize] : parameters,
  );
  return rows.map(({ idList, ...bounds }) => ({
    ...bounds,
    lat: (bounds.south + bounds.north) / 2,
    lng: (bounds.west + bounds.east) / 2,
    patientIds: idList.split(','),
  }));
}

/** The `count` located patients nearest to `center`, in name order. */
export function listNearestPatients(
  database: Database,
  center: Coordinate,
  excludedIds: string[],
  count: number,
): Promise<Patient[]> {
  const { source, parameters } = selectPins(WORLD, excludedIds);
  const { lat, lng } = center;
  const lngScale = Math.cos((lat * Math.PI) / 180) ** 2;
  return database.queryPayloads(
    `SELECT payload FROM patients WHERE id IN (
       SELECT id FROM ${source}
       ORDER BY (lat - ?) * (lat - ?) + (lng - ?) * (lng - ?) * ? LIMIT ?
     ) ORDER BY sort_name`,
    [...parameters, lat, lat, lng, lng, lngScale, count],
  );
}

/** In name order. Reads the first MAX_ID_COUNT of `ids`. */
export function listPatientsByIds(
  database: Database,
  ids: string[],
): Promise<Patient[]> {
  const parameters = ids.slice(0, MAX_ID_COUNT);
  return database.queryPayloads(
    `SELECT payload FROM patients WHERE id IN (${parameters
      .map(() => '?')
      .join()}) ORDER BY sort_name`,
    parameters,
  );
}
