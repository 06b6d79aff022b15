import { useMemo } from 'react';
import { QueryView } from '../../../components';
import { listPatientPins } from '../../../database/pinRepository';
import { findCurrentStop, isRouted } from '../../../domain/dayPlan';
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
  const pinQuery = useLocalQuery(['patients'], listPatientPins);
  const stops = useMemo(
    () => day.stops.filter(stop => isRouted(stop.appointment)),
    [day],
  );
  const otherPins = useMemo(() => {
    const visitedIds = new Set(stops.map(stop => stop.patient.id));
    return pinQuery.data?.filter(pin => !visitedIds.has(pin.id)) ?? [];
  }, [pinQuery.data, stops]);
  return (
    <QueryView query={pinQuery} skeleton={null}>
      {() => (
        <RouteView
          stops={stops}
          currentStop={
            day.date < currentDate ? undefined : findCurrentStop(stops)
          }
          isToday={day.date === currentDate}
          otherPins={otherPins}
          onOpenPatient={patientId =>
            navigation.navigate('PatientChart', { patientId })
          }
        />
      )}
    </QueryView>
  );
}
