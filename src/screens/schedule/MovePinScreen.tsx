import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { saveManualPin } from '../../actions/schedule/pinActions';
import {
  ActionBar,
  AppText,
  Button,
  ButtonRow,
  EmptyState,
  QueryView,
  ScreenHeader,
  ScreenLayout,
  showToast,
} from '../../components';
import { TEXT } from '../../constant/text';
import { fitRegion, type MapRegion } from '../../domain/mapLayout';
import { formatPatientName } from '../../domain/names';
import { getPin, getPinState } from '../../domain/pins';
import type { Patient } from '../../domain/records';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useRecord } from '../../hooks/useLocalQuery';
import { useLocateAction } from '../../hooks/useLocateAction';
import { useSession } from '../../hooks/useSession';
import { useAppNavigation, useRouteParams } from '../../navigation/routes';
import { spacing } from '../../utils/theme';
import { getPinFrame, Pin, PIN_WIDTHS } from './map/markerViews';

const STREET_SPAN_DEGREES = 0.003;
const NEIGHBORHOOD_SPAN_DEGREES = 0.03;
// A wider view cannot mark one house.
const MAX_SPAN_DEGREES = 0.1;
// The map's own rounding of its center must not count as a move.
const MIN_MOVE_SPAN_RATIO = 0.01;

const text = TEXT.map.movePin;

function PinEditor({ patient }: { patient: Patient }) {
  const session = useSession();
  const navigation = useAppNavigation();
  const { MapView, config } = session.services;
  const pin = getPin(patient);
  const [focus, setFocus] = useState(() =>
    fitRegion(
      pin ? [pin] : [],
      getPinState(patient) === 'approximate'
        ? NEIGHBORHOOD_SPAN_DEGREES
        : STREET_SPAN_DEGREES,
    ),
  );
  const [region, setRegion] = useState<MapRegion>(focus);
  const [isLocated, setIsLocated] = useState(false);
  const [showPosition, isLocating] = useLocateAction(
    position => {
      const nextFocus = fitRegion([position], STREET_SPAN_DEGREES);
      setFocus(nextFocus);
      setRegion(nextFocus);
      setIsLocated(true);
    },
    { isPrecise: true },
  );
  const [savePin, isSaving] = useAsyncAction(async () => {
    await saveManualPin(session, patient.id, region);
    showToast({ message: text.saved });
    navigation.goBack();
  });

  const isZoomedIn = region.latSpan <= MAX_SPAN_DEGREES;
  const hasMoved =
    !pin ||
    Math.hypot(
      (region.lat - pin.lat) / region.latSpan,
      (region.lng - pin.lng) / region.lngSpan,
    ) >= MIN_MOVE_SPAN_RATIO;
  return (
    <>
      {config.isMapAvailable ? (
        <View style={styles.map}>
          <MapView focus={focus} onRegionChange={setRegion} />
          <View aria-hidden style={styles.pin}>
            <Pin width={PIN_WIDTHS.current} color="info" />
          </View>
        </View>
      ) : (
        <EmptyState
          icon={isLocated ? MapPinCheck : MapPinOff}
          {...(isLocated ? text.located : text.unavailable)}
        />
      )}
      <ActionBar>
        <View style={styles.caption}>
          {patient.address !== '' && (
            <AppText variant="bodyStrong" numberOfLines={2}>
              {patient.address}
            </AppText>
          )}
          {config.isMapAvailable && (
            <AppText variant="subhead" color="textSecondary" aria-live="polite">
              {isZoomedIn ? text.hint : text.zoomHint}
            </AppText>
          )}
        </View>
        <ButtonRow>
          <Button
            label={text.useLocation}
            icon={LocateFixed}
            variant="secondary"
            isFlexible
            isLoading={isLocating}
            onPress={showPosition}
          />
          <Button
            label={text.save}
            isFlexible
            isDisabled={!isZoomedIn || !(hasMoved || isLocated)}
            isLoading={isSaving}
            onPress={savePin}
          />
        </ButtonRow>
      </ActionBar>
    </>
  );
}

export default function MovePinScreen() {
  const { patientId } = useRouteParams<'MovePin'>();
  const query = useRecord('patient', patientId);
  return (
    <ScreenLayout>
      <ScreenHeader
        title={text.title}
        subtitle={query.data ? formatPatientName(query.data) : undefined}
        backKind="close"
      />
      <QueryView query={query} skeleton={null}>
        {patient =>
          patient ? (
            <PinEditor patient={patient} />
          ) : (
            <EmptyState icon={MapPinOff} {...text.missing} />
          )
        }
      </QueryView>
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  // The padding lifts the pin until its tip is at the center of the map.
  pin: {
    paddingBottom: getPinFrame(PIN_WIDTHS.current).height,
    pointerEvents: 'none',
  },
  caption: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingBottom: spacing.xs,
  },
});
