import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type PointerEvent,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Touchable from '../../../src/components/Touchable';
import type { Coordinate } from '../../../src/domain/distance';
import type { MapViewProps } from '../../../src/services/map';
import {
  fitCamera,
  getRegion,
  panCamera,
  projectPoint,
  type Camera,
  type Size,
} from './camera';
import StreetPattern from './StreetPattern';

const SETTLE_MS = 80;
const WHEEL_PIXELS_PER_ZOOM_LEVEL = 300;
const SURFACE_STYLE = {
  width: '100%',
  height: '100%',
  cursor: 'grab',
  touchAction: 'none',
};

function DrawnMap({
  focus,
  onRegionChange,
  markers = [],
  lines = [],
  size,
}: MapViewProps & { size: Size }) {
  // What the user did to the camera, until the app asks for another focus.
  const [moved, setMoved] = useState<{ focus: object; camera: Camera }>();
  const camera = moved?.focus === focus ? moved.camera : fitCamera(focus, size);
  const lastPointer = useRef({ x: 0, y: 0 });
  const project = (point: Coordinate) => projectPoint(point, camera, size);

  const reportRegion = useEffectEvent(() =>
    onRegionChange(getRegion(camera, size)),
  );
  useEffect(() => {
    const timer = setTimeout(reportRegion, SETTLE_MS);
    return () => clearTimeout(timer);
  }, [camera.lat, camera.lng, camera.scale]);

  function zoomCamera(levelCount: number) {
    const scale = Math.max(4, camera.scale * 2 ** levelCount);
    setMoved({ focus, camera: { ...camera, scale } });
  }

  function dragCamera({ buttons, clientX: x, clientY: y }: PointerEvent) {
    if (buttons === 1) {
      const { x: lastX, y: lastY } = lastPointer.current;
      setMoved({ focus, camera: panCamera(camera, x - lastX, y - lastY) });
    }
    lastPointer.current = { x, y };
  }

  return (
    <>
      <svg
        aria-hidden
        style={SURFACE_STYLE}
        onPointerDown={event => {
          event.currentTarget.setPointerCapture(event.pointerId);
          lastPointer.current = { x: event.clientX, y: event.clientY };
        }}
        onPointerMove={dragCamera}
        onDoubleClick={() => zoomCamera(1)}
        onWheel={event =>
          zoomCamera(-event.deltaY / WHEEL_PIXELS_PER_ZOOM_LEVEL)
        }
      >
        <StreetPattern {...project(focus)} />
        {lines.map(line => (
          <polyline
            key={line.key}
            points={line.points
              .map(project)
              .map(({ x, y }) => `${x},${y}`)
              .join(' ')}
            fill="none"
            stroke={line.color}
            strokeWidth={line.width}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </svg>
      {markers.map(({ key, label, view, onPress, ...marker }) => {
        const { width, height, zIndex } = marker;
        const { x, y } = project(marker.coordinate);
        const top = y - (marker.anchor === 'bottom' ? height : height / 2);
        const frame = [
          styles.marker,
          { left: x - width / 2, top, width, height, zIndex },
        ];
        return onPress ? (
          <Touchable
            key={key}
            aria-label={label}
            onPress={onPress}
            style={frame}
          >
            {view}
          </Touchable>
        ) : (
          <View key={key} role="img" aria-label={label} style={frame}>
            {view}
          </View>
        );
      })}
    </>
  );
}

/** Drag to pan; scroll or double-click to zoom. */
export default function FakeMapView(props: MapViewProps) {
  const [size, setSize] = useState<Size>();
  return (
    <View
      testID="map"
      style={[StyleSheet.absoluteFill, styles.map]}
      // A screen under another one has no size.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize(layout)
      }
    >
      {size && (
        <DrawnMap
          {...props}
          size={{
            width: size.width,
            height: Math.max(1, size.height - (props.bottomInset ?? 0)),
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden' },
  marker: { position: 'absolute' },
});
