import { useCallback, useMemo } from 'react';
import { QueryView } from '../../../components';
import type { Database } from '../../../database/Database';
import { getPinBounds } from '../../../database/pinRepository';
import { findCurrentStop, isRouted } from '../../../domain/dayPlan';
import { getPin } from '../../../domain/pins';
import { useCurrentDate } from '../../../hooks/useCurrentTime';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useServices } from '../../../hooks/useServices';
import { useAppNavigation } from '../../../navigation/routes';
import type { Day } from '../today/useDay';
import RouteList from './RouteList';
import RouteMap from './RouteMap';

/** The day's route among the whole caseload: a map, or a list where no map can be shown. */
export default function DayMap({ day }: { day: Day }) {
  const navigation = useAppNavigation();
  const RouteView = useServices().config.isMapAvailable ? RouteMap : RouteList;
  const currentDate = useCurrentDate();
  const stops = useMemo(
    () => day.stops.filter(stop => isRouted(stop.appointment)),
    [day],
  );
  const stopPatientIds = useMemo(
    () => stops.map(stop => stop.patient.id),
    [stops],
  );
  const hasStopPins = stops.some(stop => getPin(stop.patient));
  const loadBounds = useCallback(
    async (database: Database) =>
      hasStopPins ? undefined : getPinBounds(database),
    [hasStopPins],
  );
  const boundsQuery = useLocalQuery(['patients'], loadBounds);
  return (
    <QueryView query={boundsQuery} skeleton={null}>
      {caseloadBounds => (
        <RouteView
          stops={stops}
          currentStop={
            day.date < currentDate ? undefined : findCurrentStop(stops)
          }
          isToday={day.date === currentDate}
          stopPatientIds={stopPatientIds}
          caseloadBounds={caseloadBounds}
          onOpenPatient={patientId =>
            navigation.navigate('PatientChart', { patientId })
          }
        />
      )}
    </QueryView>
  );
}
