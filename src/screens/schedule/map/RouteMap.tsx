import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPin from 'lucide-react-native/icons/map-pin';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { Badge, Banner, IconButton } from '../../../components';
import { useToastAvoidance } from '../../../components/toastOffset';
import { TEXT } from '../../../constant/text';
import type { Database } from '../../../database/Database';
import {
  listPatientsByIds,
  listPinClusters,
} from '../../../database/pinRepository';
import {
  fitBounds,
  fitRegion,
  spreadCoincidentMarkers,
  type MapRegion,
  type PinCluster,
} from '../../../domain/mapLayout';
import { formatPatientName } from '../../../domain/names';
import { getPin } from '../../../domain/pins';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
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
import { usePhonePosition } from './usePhonePosition';

// About 50 m. A cluster this small is listed, since zooming would not separate its pins.
const MIN_CLUSTER_SPAN_DEGREES = 0.0005;

/** Fits the day's pins, or else the caseload, and fits again when the day's pins change. */
function useFocus({ stops, caseloadBounds }: RouteViewProps) {
  const stopPins = stops.flatMap(stop => getPin(stop.patient) ?? []);
  const contentKey = JSON.stringify(
    stopPins.length > 0 ? stopPins : caseloadBounds !== null,
  );
  const isAwaitingBounds =
    stopPins.length === 0 && caseloadBounds === undefined;
  const [state, setState] = useState<{
    contentKey: string;
    focus: MapRegion;
  }>();
  const setFocus = (focus: MapRegion) => setState({ contentKey, focus });
  if (state && (state.contentKey === contentKey || isAwaitingBounds)) {
    return [state.focus, setFocus] as const;
  }
  const focus =
    stopPins.length === 0 && caseloadBounds
      ? fitBounds(caseloadBounds)
      : fitRegion(stopPins);
  setFocus(focus);
  return [focus, setFocus] as const;
}

/** The other patients in and around `region`, with the names of those who have a pin alone. */
function useClusters(region: MapRegion, excludedIds: string[]) {
  const loadClusters = useCallback(
    async (database: Database) => {
      const clusters = await listPinClusters(database, region, excludedIds);
      const patients = await listPatientsByIds(
        database,
        clusters.flatMap(({ patientIds }) =>
          patientIds.length === 1 ? patientIds : [],
        ),
      );
      const namesById = new Map(
        patients.map(patient => [patient.id, formatPatientName(patient)]),
      );
      return { clusters, namesById };
    },
    [region, excludedIds],
  );
  const { data } = useLocalQuery(['patients'], loadClusters);
  return data ?? { clusters: [], namesById: new Map<string, string>() };
}

export default function RouteMap(props: RouteViewProps) {
  const { stops, currentStop, isToday, caseloadBounds, onOpenPatient } = props;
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

  const { clusters, namesById } = useClusters(region, props.stopPatientIds);

  function openCluster(cluster: PinCluster) {
    const { patientIds } = cluster;
    const bounds = fitBounds(cluster, MIN_CLUSTER_SPAN_DEGREES);
    if (patientIds.length === 1) {
      onOpenPatient(patientIds[0]);
    } else if (
      Math.max(bounds.latSpan, bounds.lngSpan) > MIN_CLUSTER_SPAN_DEGREES
    ) {
      setFocus(bounds);
    } else {
      setListedIds(patientIds);
    }
  }

  const route = buildRouteOverlay(stops, currentStop, colors);
  const stopMarkers = stops.flatMap(stop =>
    buildStopMarker(stop, stop === currentStop, () =>
      onOpenPatient(stop.patient.id),
    ),
  );
  const clusterMarkers = clusters.map(cluster =>
    buildClusterMarker(cluster, namesById.get(cluster.patientIds[0]), () =>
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
          stopMarkers.length === 0 &&
          caseloadBounds === null && (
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
