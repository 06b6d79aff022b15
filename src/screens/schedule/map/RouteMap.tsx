import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { Badge, Banner, IconButton } from '../../../components';
import { useToastAvoidance } from '../../../components/toastOffset';
import { TEXT } from '../../../constant/text';
import {
  clusterPins,
  fitRegion,
  spreadCoincidentMarkers,
  type MapRegion,
  type PinCluster,
} from '../../../domain/mapLayout';
import { formatPatientName } from '../../../domain/names';
import { getPin } from '../../../domain/pins';
import { useLocateAction } from '../../../hooks/useLocateAction';
import { useServices } from '../../../hooks/useServices';
import {
  createStyles,
  radius,
  shadow,
  spacing,
  useTheme,
} from '../../../utils/theme';
import ClusterSheet from './ClusterSheet';
import NextStopCard from './NextStopCard';
import {
  buildClusterMarker,
  buildPositionMarker,
  buildRouteOverlay,
  buildStopMarker,
} from './overlays';
import type { RouteViewProps } from './RouteViewProps';
import { usePatientsByIds } from './usePatientsByIds';
import { usePhonePosition } from './usePhonePosition';

// About 50 m. A cluster this small is listed, since zooming would not separate its pins.
const MIN_CLUSTER_SPAN_DEGREES = 0.0005;

/** Fits the day's pins, or else the caseload, and fits again when the day's pins change. */
function useFocus({ stops, otherPins }: RouteViewProps) {
  const stopPins = stops.flatMap(stop => getPin(stop.patient) ?? []);
  const contentKey = JSON.stringify([stopPins, otherPins.length > 0]);
  const [state, setState] = useState<{
    contentKey: string;
    focus: MapRegion;
  }>();
  const setFocus = (focus: MapRegion) => setState({ contentKey, focus });
  if (state?.contentKey === contentKey) {
    return [state.focus, setFocus] as const;
  }
  const focus = fitRegion(stopPins.length > 0 ? stopPins : otherPins);
  setFocus(focus);
  return [focus, setFocus] as const;
}

export default function RouteMap(props: RouteViewProps) {
  const { stops, currentStop, isToday, otherPins, onOpenPatient } = props;
  const styles = useStyles();
  const { colors } = useTheme();
  const { MapView } = useServices();
  const position = usePhonePosition();
  const [focus, setFocus] = useFocus(props);
  const [region, setRegion] = useState(focus);
  const onBarLayout = useToastAvoidance();
  const [cardHeight, setCardHeight] = useState<number>();
  const [listedIds, setListedIds] = useState<string[]>([]);
  const [showPosition] = useLocateAction(point => setFocus(fitRegion([point])));

  const clusters = useMemo(
    () => clusterPins(otherPins, region),
    [otherPins, region],
  );
  const singlePatients = usePatientsByIds(
    clusters.flatMap(({ pins }) => (pins.length === 1 ? pins[0].id : [])),
  );
  const namesById = new Map(
    singlePatients.map(patient => [patient.id, formatPatientName(patient)]),
  );

  function openCluster({ pins }: PinCluster) {
    const bounds = fitRegion(pins, MIN_CLUSTER_SPAN_DEGREES);
    if (pins.length === 1) {
      onOpenPatient(pins[0].id);
    } else if (
      Math.max(bounds.latSpan, bounds.lngSpan) > MIN_CLUSTER_SPAN_DEGREES
    ) {
      setFocus(bounds);
    } else {
      setListedIds(pins.map(pin => pin.id));
    }
  }

  const route = buildRouteOverlay(stops, currentStop, colors);
  const stopMarkers = stops.flatMap(stop =>
    buildStopMarker(stop, stop === currentStop, () =>
      onOpenPatient(stop.patient.id),
    ),
  );
  const clusterMarkers = clusters.map(cluster =>
    buildClusterMarker(cluster, namesById.get(cluster.pins[0].id), () =>
      openCluster(cluster),
    ),
  );
  const unlocatedCount = stops.length - stopMarkers.length;

  return (
    <View style={styles.frame}>
      {/* The map waits for the card's height, so that its first fit avoids the card. */}
      {cardHeight !== undefined && (
        <MapView
          focus={focus}
          onRegionChange={setRegion}
          bottomInset={cardHeight}
          lines={route.lines}
          markers={[
            ...spreadCoincidentMarkers(
              [...stopMarkers, ...clusterMarkers],
              region,
            ),
            ...route.markers,
            ...(position ? [buildPositionMarker(position)] : []),
          ]}
        />
      )}
      {unlocatedCount > 0 && (
        <View style={styles.notice}>
          <Badge
            label={TEXT.map.formatUnlocated(unlocatedCount)}
            tone="warning"
            icon={TriangleAlert}
          />
        </View>
      )}
      <View style={styles.locateButton}>
        <IconButton
          icon={LocateFixed}
          label={TEXT.map.showMyLocation}
          onPress={showPosition}
        />
      </View>
      <View
        style={styles.card}
        onLayout={event => {
          const { width, height } = event.nativeEvent.layout;
          onBarLayout(event);
          if (width > 0) {
            setCardHeight(height);
          }
        }}
      >
        {currentStop ? (
          <NextStopCard stop={currentStop} isToday={isToday} />
        ) : (
          stopMarkers.length + otherPins.length === 0 && (
            <Banner tone="primary" icon={MapPin} {...TEXT.map.empty} />
          )
        )}
      </View>
      <ClusterSheet
        patientIds={listedIds}
        onClose={() => setListedIds([])}
        onChoose={patientId => {
          setListedIds([]);
          onOpenPatient(patientId);
        }}
      />
    </View>
  );
}

const useStyles = createStyles(colors => ({
  frame: {
    flex: 1,
    justifyContent: 'flex-end',
    marginTop: spacing.xs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  notice: { position: 'absolute', top: spacing.md, left: spacing.md },
  locateButton: {
    alignSelf: 'flex-end',
    margin: spacing.md,
    borderRadius: radius.full,
    ...shadow.floating,
  },
  card: {
    paddingHorizontal: spacing.md,
    paddingBottom: spacing.md,
    pointerEvents: 'box-none',
  },
}));
