import { TEXT } from '../../../constant/text';
import { hasDriveAhead, isOpen, type DayStop } from '../../../domain/dayPlan';
import type { Coordinate } from '../../../domain/distance';
import type { PinCluster } from '../../../domain/mapLayout';
import { formatPatientName } from '../../../domain/names';
import { getPin } from '../../../domain/pins';
import type { MapLine, MapMarker } from '../../../services/map';
import { formatDuration } from '../../../utils/format';
import { MIN_TOUCH_SIZE, type Colors } from '../../../utils/theme';
import {
  ClusterBubble,
  getPinFrame,
  Pin,
  PIN_WIDTHS,
  PositionDot,
  TrafficLabel,
} from './markerViews';

const MIN_SHOWN_TRAFFIC_SECONDS = 180;
const LINE_WIDTHS = { route: 4.5, current: 7 };
const Z_INDEXES = { decoration: 1, patient: 2, stop: 3, current: 4 };

export function buildStopMarker(
  { appointment, patient, number }: DayStop,
  isCurrent: boolean,
  onPress: () => void,
): MapMarker[] {
  const coordinate = getPin(patient);
  if (!coordinate || number === null) {
    return [];
  }
  const kind = isCurrent ? 'current' : 'stop';
  const color = isOpen(appointment) ? 'info' : 'success';
  return [
    {
      key: [appointment.id, number, kind, color].join(),
      coordinate,
      label: TEXT.map.formatStopPin(number, formatPatientName(patient)),
      view: <Pin width={PIN_WIDTHS[kind]} color={color} number={number} />,
      ...getPinFrame(PIN_WIDTHS[kind]),
      anchor: 'bottom',
      zIndex: Z_INDEXES[kind],
      onPress,
    },
  ];
}

export function buildClusterMarker(
  { lat, lng, patientIds }: PinCluster,
  patientName: string | undefined,
  onPress: () => void,
): MapMarker {
  const isSingle = patientIds.length === 1;
  return {
    key: `${patientIds[0]},${patientIds.length}`,
    coordinate: { lat, lng },
    label:
      (isSingle && patientName) || TEXT.map.formatCluster(patientIds.length),
    view: isSingle ? (
      <Pin width={PIN_WIDTHS.patient} color="borderStrong" />
    ) : (
      <ClusterBubble count={patientIds.length} />
    ),
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    anchor: isSingle ? 'bottom' : 'center',
    zIndex: Z_INDEXES.patient,
    onPress,
  };
}

export function buildPositionMarker(coordinate: Coordinate): MapMarker {
  return {
    key: 'position',
    coordinate,
    label: TEXT.map.yourLocation,
    view: <PositionDot />,
    width: 40,
    height: 40,
    anchor: 'center',
    zIndex: Z_INDEXES.decoration,
  };
}

function findMiddle(points: Coordinate[]): Coordinate {
  const before = points[Math.floor((points.length - 1) / 2)];
  const after = points[Math.floor(points.length / 2)];
  return {
    lat: (before.lat + after.lat) / 2,
    lng: (before.lng + after.lng) / 2,
  };
}

/** The drives still ahead, with a label on the one that typical traffic slows most. */
export function buildRouteOverlay(
  stops: DayStop[],
  currentStop: DayStop | undefined,
  colors: Colors,
): { lines: MapLine[]; markers: MapMarker[] } {
  const legs = stops.filter(hasDriveAhead).flatMap(stop => stop.leg ?? []);
  const [slowestLeg] = legs
    .filter(leg => leg.trafficSeconds >= MIN_SHOWN_TRAFFIC_SECONDS)
    .sort((first, second) => second.trafficSeconds - first.trafficSeconds);
  const lines = legs.map(leg => ({
    key: leg.stopId,
    points: leg.shape,
    color: leg === slowestLeg ? colors.mapTraffic : colors.info,
    width: leg === currentStop?.leg ? LINE_WIDTHS.current : LINE_WIDTHS.route,
  }));
  if (!slowestLeg) {
    return { lines, markers: [] };
  }
  const label = TEXT.map.formatTraffic(
    formatDuration(slowestLeg.trafficSeconds),
  );
  const marker: MapMarker = {
    key: label,
    coordinate: findMiddle(slowestLeg.shape),
    label,
    view: <TrafficLabel label={label} />,
    width: 170,
    height: 28,
    anchor: 'center',
    zIndex: Z_INDEXES.decoration,
  };
  return { lines, markers: [marker] };
}
