import type { Coordinate } from './distance';

const MIN_SPAN_DEGREES = 0.012;
const FIT_MARGIN_FACTOR = 1.5;
// Pins stand above their coordinate, so a fitted region has more room at the top.
const FIT_NORTH_SHIFT = 0.1;
const OFFSCREEN_MARGIN = 0.4;
const MAX_CELLS_PER_SIDE = 7;
const SPREAD_STEP = 0.1;

/** A center, with the height and width of the area in degrees. */
export interface MapRegion extends Coordinate {
  latSpan: number;
  lngSpan: number;
}

export const UNITED_STATES: MapRegion = {
  lat: 39,
  lng: -97,
  latSpan: 30,
  lngSpan: 60,
};

export interface MapBounds {
  south: number;
  north: number;
  west: number;
  east: number;
}

/** One or more patients' pins, at the center of their bounds. */
export interface PinCluster extends Coordinate, MapBounds {
  patientIds: string[];
}

export function fitRegion(
  points: Coordinate[],
  minSpan = MIN_SPAN_DEGREES,
): MapRegion {
  if (points.length === 0) {
    return UNITED_STATES;
  }
  const bounds = { south: 90, north: -90, west: 180, east: -180 };
  for (const { lat, lng } of points) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.north = Math.max(bounds.north, lat);
    bounds.west = Math.min(bounds.west, lng);
    bounds.east = Math.max(bounds.east, lng);
  }
  return fitBounds(bounds, minSpan);
}

export function fitBounds(
  { south, north, west, east }: MapBounds,
  minSpan = MIN_SPAN_DEGREES,
): MapRegion {
  const addMargin = (span: number, maxSpan: number) =>
    Math.min(maxSpan, Math.max(minSpan, span * FIT_MARGIN_FACTOR));
  return {
    lat: (south + north) / 2 + (north - south) * FIT_NORTH_SHIFT,
    lng: (west + east) / 2,
    // MapKit raises an exception for a region larger than the world.
    latSpan: addMargin(north - south, 120),
    lngSpan: addMargin(east - west, 180),
  };
}

function groupByKey<Item>(
  items: Item[],
  getKey: (item: Item) => string | number,
): Item[][] {
  const groups = new Map<string | number, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return [...groups.values()];
}

const getSpotKey = ({ lat, lng }: Coordinate) => `${lat},${lng}`;

/** A power of two, so that clusters stay the same while the map is panned. */
export function getCellSize(span: number): number {
  return 2 ** Math.ceil(Math.log2(span / MAX_CELLS_PER_SIDE));
}

/** `region` with a margin, so that a short pan finds its markers in place. */
export function getMarkerBounds(region: MapRegion): MapBounds {
  const reach = 0.5 + OFFSCREEN_MARGIN;
  return {
    south: region.lat - region.latSpan * reach,
    north: region.lat + region.latSpan * reach,
    west: region.lng - region.lngSpan * reach,
    east: region.lng + region.lngSpan * reach,
  };
}

/** Sets markers that share a spot side by side, as approximate pins in one ZIP code do. */
export function spreadCoincidentMarkers<
  Marker extends { coordinate: Coordinate },
>(markers: Marker[], region: MapRegion): Marker[] {
  return groupByKey(markers, marker => getSpotKey(marker.coordinate)).flatMap(
    group =>
      group.map((marker, index) => {
        const { lat, lng } = marker.coordinate;
        const offset = (index - (group.length - 1) / 2) * SPREAD_STEP;
        return {
          ...marker,
          coordinate: { lat, lng: lng + offset * region.lngSpan },
        };
      }),
  );
}
