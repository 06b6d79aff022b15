import fc from 'fast-check';
import {
  clusterPins,
  fitRegion,
  spreadCoincidentMarkers,
} from '../../src/domain/mapLayout';

const SPOT = { lat: 39.3, lng: -76.6 };
const CASELOAD = Array.from({ length: 2000 }, (_, index) => ({
  id: String(index),
  lat: SPOT.lat + Math.sin(index) / 10,
  lng: SPOT.lng + Math.cos(index * 7.3) / 10,
}));

test('2,000 patients never need more than 200 markers at any zoom', () => {
  fc.assert(
    fc.property(fc.double({ min: 0.001, max: 50, noNaN: true }), span => {
      const region = { ...SPOT, latSpan: span, lngSpan: span };

      expect(clusterPins(CASELOAD, region).length).toBeLessThanOrEqual(200);
    }),
    { seed: 1 },
  );
});

test('a fitted region shows every patient exactly once', () => {
  const clusters = clusterPins(CASELOAD, fitRegion(CASELOAD));

  expect(clusters.flatMap(cluster => cluster.pins)).toHaveLength(2000);
});

test('a small caseload merges only the pins on one spot', () => {
  const pins = [SPOT, SPOT, { ...SPOT, lat: 39.3001 }];

  const clusters = clusterPins(pins, fitRegion(pins));

  expect(
    clusters.map(({ lat, pins: members }) => [lat, members.length]),
  ).toEqual([
    [39.3, 2],
    [39.3001, 1],
  ]);
});

test('two markers on one spot are set side by side', () => {
  const markers = [{ coordinate: SPOT }, { coordinate: SPOT }];

  const spread = spreadCoincidentMarkers(markers, { lngSpan: 1 });

  expect(spread.map(marker => marker.coordinate.lng)).toEqual([
    expect.closeTo(-76.65),
    expect.closeTo(-76.55),
  ]);
});
