import type { ReactElement } from 'react';
import type { Coordinate } from '../domain/distance';
import type { MapRegion } from '../domain/mapLayout';

export interface MapMarker {
  /** Must change whenever `view` looks different: Android keeps a bitmap of it. */
  key: string;
  coordinate: Coordinate;
  label: string;
  view: ReactElement;
  width: number;
  height: number;
  /** The point of `view` that lies on the coordinate. */
  anchor: 'bottom' | 'center';
  zIndex: number;
  onPress?(): void;
}

export interface MapLine {
  key: string;
  points: Coordinate[];
  color: string;
  width: number;
}

/** The map fills its parent. Regions describe the part of it above `bottomInset`. */
export interface MapViewProps {
  /** The camera moves to show this whenever it is a new object. */
  focus: MapRegion;
  /** Called when the camera comes to rest. */
  onRegionChange(region: MapRegion): void;
  markers?: MapMarker[];
  lines?: MapLine[];
  /** The height of what covers the bottom of the map. */
  bottomInset?: number;
}
