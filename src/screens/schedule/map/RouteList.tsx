import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useCallback } from 'react';
import {
  Banner,
  ListGroup,
  ListRow,
  ScreenScroll,
  SectionHeader,
} from '../../../components';
import { TEXT } from '../../../constant/text';
import type { Database } from '../../../database/Database';
import { listNearestPatients } from '../../../database/pinRepository';
import { isOpen } from '../../../domain/dayPlan';
import { UNITED_STATES } from '../../../domain/mapLayout';
import { formatPatientName } from '../../../domain/names';
import { formatShortAddress, getPin } from '../../../domain/pins';
import { useLocalQuery } from '../../../hooks/useLocalQuery';
import { useSetting } from '../../../hooks/useSession';
import { formatDrive } from '../formatDrive';
import PatientAddressRow from '../PatientAddressRow';
import StopNumber from '../StopNumber';
import NextStopCard from './NextStopCard';
import type { RouteViewProps } from './RouteViewProps';
import { usePhonePosition } from './usePhonePosition';

const NEARBY_PATIENT_COUNT = 10;

export default function RouteList({
  stops,
  currentStop,
  isToday,
  stopPatientIds,
  onOpenPatient,
}: RouteViewProps) {
  const units = useSetting('units');
  const position = usePhonePosition();
  const { lat, lng } =
    (currentStop && getPin(currentStop.patient)) ?? position ?? UNITED_STATES;
  const loadNearby = useCallback(
    (database: Database) =>
      listNearestPatients(
        database,
        { lat, lng },
        stopPatientIds,
        NEARBY_PATIENT_COUNT,
      ),
    [lat, lng, stopPatientIds],
  );
  const nearbyPatients = useLocalQuery(['patients'], loadNearby).data ?? [];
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
