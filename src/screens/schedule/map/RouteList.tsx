import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useMemo } from 'react';
import {
  Banner,
  ListGroup,
  ListRow,
  ScreenScroll,
  SectionHeader,
} from '../../../components';
import { TEXT } from '../../../constant/text';
import { isOpen } from '../../../domain/dayPlan';
import { computeHaversineMeters } from '../../../domain/distance';
import { formatPatientName } from '../../../domain/names';
import { formatShortAddress, getPin } from '../../../domain/pins';
import { useSetting } from '../../../hooks/useSession';
import { formatDrive } from '../formatDrive';
import PatientAddressRow from '../PatientAddressRow';
import StopNumber from '../StopNumber';
import NextStopCard from './NextStopCard';
import type { RouteViewProps } from './RouteViewProps';
import { usePatientsByIds } from './usePatientsByIds';
import { usePhonePosition } from './usePhonePosition';

const NEARBY_PATIENT_COUNT = 10;

export default function RouteList({
  stops,
  currentStop,
  isToday,
  otherPins,
  onOpenPatient,
}: RouteViewProps) {
  const units = useSetting('units');
  const position = usePhonePosition();
  const nearbyIds = useMemo(() => {
    const center =
      (currentStop && getPin(currentStop.patient)) ?? position ?? otherPins[0];
    return otherPins
      .map(pin => ({ id: pin.id, meters: computeHaversineMeters(center, pin) }))
      .sort((first, second) => first.meters - second.meters)
      .slice(0, NEARBY_PATIENT_COUNT)
      .map(pin => pin.id);
  }, [currentStop, position, otherPins]);
  const nearbyPatients = usePatientsByIds(nearbyIds);
  const text = TEXT.map.unavailable;
  return (
    <ScreenScroll>
      <Banner
        tone="primary"
        icon={MapPinOff}
        title={text.title}
        message={text.message}
      />
      {currentStop && <NextStopCard stop={currentStop} isToday={isToday} />}
      {stops.length > 0 && (
        <>
          <SectionHeader title={text.stops} />
          <ListGroup>
            {stops.map(({ appointment, patient, number, leg }) => (
              <ListRow
                key={appointment.id}
                leading={
                  <StopNumber
                    number={number}
                    tone={isOpen(appointment) ? 'info' : 'success'}
                  />
                }
                title={formatPatientName(patient)}
                subtitle={[
                  formatShortAddress(patient) || TEXT.schedule.noAddress,
                  ...(leg ? [formatDrive(leg, units)] : []),
                ].join('\n')}
                hasChevron
                onPress={() => onOpenPatient(patient.id)}
              />
            ))}
          </ListGroup>
        </>
      )}
      {nearbyPatients.length > 0 && (
        <>
          <SectionHeader title={text.nearbyPatients} />
          <ListGroup>
            {nearbyPatients.map(patient => (
              <PatientAddressRow
                key={patient.id}
                patient={patient}
                onPress={() => onOpenPatient(patient.id)}
              />
            ))}
          </ListGroup>
        </>
      )}
    </ScreenScroll>
  );
}
