import {
  buildLegsRequest,
  buildOptimizeRequest,
} from '../../src/domain/routeRequests';
import { buildEntry, getTimeMs } from '../support/schedule';

const POSITION = { lat: 39.25, lng: -76.6 };
const DAY = [buildEntry('09:00', 39.3), buildEntry('11:00', 39.31)];

test('a legs request has the local UTC offset and no patient detail', () => {
  const request = buildLegsRequest(DAY, null);

  expect(request.departureTime).toMatch(/^2027-01-12T08:4\d:\d\d-05:00$/);
  expect(Object.keys(request.stops[0])).toEqual([
    'id',
    'lat',
    'lng',
    'start',
    'durationMin',
    'fixedTime',
  ]);
});

test.each([
  ['nearby', POSITION, 'position', 39.25],
  ['unknown', null, 'firstStop', 39.3],
  ['in another state', { lat: 37.33, lng: -122.03 }, 'firstStop', 39.3],
])('optimize origin when the position is %s', (_name, position, kind, lat) => {
  const request = buildOptimizeRequest(DAY, position, getTimeMs('07:00'));

  expect([request.originKind, request.body.origin.lat]).toEqual([kind, lat]);
});

test('started and finished visits are left out, and the rest follow the current one', () => {
  const entries = [
    buildEntry('07:00', 39.1, { status: 'completed' }),
    buildEntry('08:10', 39.2, { status: 'in_progress' }),
    ...DAY,
  ];

  const { body } = buildOptimizeRequest(entries, POSITION, getTimeMs('08:20'));

  expect(body).toMatchObject({
    origin: { lat: 39.2 },
    departureTime: '2027-01-12T08:55:00-05:00',
    stops: [{ id: '09:00' }, { id: '11:00' }],
  });
});

test('a day that is running behind is planned from now', () => {
  const { body } = buildOptimizeRequest(DAY, POSITION, getTimeMs('10:00'));

  expect(body.departureTime).toBe('2027-01-12T10:00:00-05:00');
});

test('late at night, the planned hours are kept so that no visit moves to tomorrow', () => {
  const { body } = buildOptimizeRequest(DAY, POSITION, getTimeMs('23:00'));

  expect(body.departureTime).toMatch(/^2027-01-12T08:/);
});

test('one located visit gives nothing to optimize', () => {
  const entries = [DAY[0], buildEntry('11:00', null)];

  expect(buildOptimizeRequest(entries, POSITION, 0)).toBeNull();
});
