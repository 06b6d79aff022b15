import { useEffect, useEffectEvent, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, type Region } from 'react-native-maps';
import type { Coordinate } from '../../domain/distance';
import type { MapRegion } from '../../domain/mapLayout';
import { useReduceMotion } from '../../hooks/useReduceMotion';
import { useTheme } from '../../utils/theme';
import type { MapMarker, MapViewProps } from '../map';

const CAMERA_ANIMATION_MS = 300;

function toLatLng({ lat, lng }: Coordinate) {
  return { latitude: lat, longitude: lng };
}

function toNativeRegion(region: MapRegion): Region {
  return {
    ...toLatLng(region),
    latitudeDelta: region.latSpan,
    longitudeDelta: region.lngSpan,
  };
}

function NativeMarker({ marker }: { marker: MapMarker }) {
  const { width, height } = marker;
  const isCentered = marker.anchor === 'center';
  return (
    <Marker
      coordinate={toLatLng(marker.coordinate)}
      accessibilityLabel={marker.label}
      // Google Maps reads `anchor`, and Apple Maps reads `centerOffset`.
      anchor={{ x: 0.5, y: isCentered ? 0.5 : 1 }}
      centerOffset={{ x: 0, y: isCentered ? 0 : -height / 2 }}
      zIndex={marker.zIndex}
      onPress={() => marker.onPress?.()}
    >
      <View collapsable={false} style={{ width, height }}>
        {marker.view}
      </View>
    </Marker>
  );
}

export default function NativeMapView({
  focus,
  onRegionChange,
  markers = [],
  lines = [],
  bottomInset = 0,
}: MapViewProps) {
  const scheme = useTheme().isDark ? 'dark' : 'light';
  const isMotionReduced = useReduceMotion();
  const mapRef = useRef<MapView>(null);
  const readyScheme = useRef<string | null>(null);

  function moveCamera(durationMs: number) {
    mapRef.current?.animateToRegion(toNativeRegion(focus), durationMs);
  }

  const followFocus = useEffectEvent(() => {
    if (readyScheme.current === scheme) {
      moveCamera(isMotionReduced ? 0 : CAMERA_ANIMATION_MS);
    }
  });
  useEffect(() => followFocus(), [focus]);

  return (
    <MapView
      // Android reads userInterfaceStyle only when the map mounts.
      key={scheme}
      ref={mapRef}
      userInterfaceStyle={scheme}
      style={StyleSheet.absoluteFill}
      initialRegion={toNativeRegion(focus)}
      mapPadding={{ top: 0, right: 0, bottom: bottomInset, left: 0 }}
      // A camera command before this event is dropped.
      onMapReady={() => {
        readyScheme.current = scheme;
        moveCamera(0);
      }}
      // While it initializes, MapKit can report an empty region at latitude 0.
      onRegionChangeComplete={region =>
        region.latitudeDelta > 0 &&
        onRegionChange({
          lat: region.latitude,
          lng: region.longitude,
          latSpan: region.latitudeDelta,
          lngSpan: region.longitudeDelta,
        })
      }
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
    >
      {lines.map(line => (
        <Polyline
          key={line.key}
          coordinates={line.points.map(toLatLng)}
          strokeColor={line.color}
          strokeWidth={line.width}
          lineCap="round"
          lineJoin="round"
        />
      ))}
      {markers.map(marker => (
        <NativeMarker key={marker.key} marker={marker} />
      ))}
    </MapView>
  );
}
