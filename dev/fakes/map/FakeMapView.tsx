import type { MapViewProps } from '../../../src/services/map';

export default function FakeMapView(_props: MapViewProps) {
  return null;
}
