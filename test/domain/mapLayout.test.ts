import { spreadCoincidentMarkers } from '../../src/domain/mapLayout';

const SPOT = { lat: 39.3, lng: -76.6 };

test('two markers on one spot are set side by side', () => {
  const markers = [{ coordinate: SPOT }, { coordinate: SPOT }];

  const spread = spreadCoincidentMarkers(markers, { lngSpan: 1 });

  expect(spread.map(marker => marker.coordinate.lng)).toEqual([
    expect.closeTo(-76.65),
    expect.closeTo(-76.55),
  ]);
});
