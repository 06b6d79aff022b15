import type { Coordinate } from '../../../src/domain/distance';
import type { MapRegion } from '../../../src/domain/mapLayout';

export interface Size {
  width: number;
  height: number;
}

/** An equirectangular projection around a center. `scale` is in pixels per degree of latitude. */
export interface Camera extends Coordinate {
  scale: number;
}

function getLngScale({ lat, scale }: Camera): number {
  return scale * Math.cos((lat * Math.PI) / 180);
}

export function fitCamera(region: MapRegion, { width, height }: Size): Camera {
  const { lat, lng } = region;
  const lngFactor = getLngScale({ lat, lng, scale: 1 });
  const scale = Math.min(
    height / region.latSpan,
    width / (region.lngSpan * lngFactor),
  );
  return { lat, lng, scale };
}

export function getRegion(camera: Camera, { width, height }: Size): MapRegion {
  return {
    lat: camera.lat,
    lng: camera.lng,
    latSpan: height / camera.scale,
    lngSpan: width / getLngScale(camera),
  };
}

export function projectPoint(point: Coordinate, camera: Camera, size: Size) {
  return {
    x: size.width / 2 + (point.lng - camera.lng) * getLngScale(camera),
    y: size.height / 2 - (point.lat - camera.lat) * camera.scale,
  };
}

export function panCamera(camera: Camera, dx: number, dy: number): Camera {
  return {
    lat: Math.max(-80, Math.min(80, camera.lat + dy / camera.scale)),
    lng: camera.lng - dx / getLngScale(camera),
    scale: camera.scale,
  };
}
