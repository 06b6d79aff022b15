import type { DayStop } from '../../../domain/dayPlan';
import type { PatientPin } from '../../../domain/mapLayout';

export interface RouteViewProps {
  stops: DayStop[];
  currentStop: DayStop | undefined;
  isToday: boolean;
  /** The located patients who have no visit on this day. */
  otherPins: PatientPin[];
  onOpenPatient(patientId: string): void;
}
