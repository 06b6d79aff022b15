import type { DayStop } from '../../../domain/dayPlan';
import type { MapBounds } from '../../../domain/mapLayout';

export interface RouteViewProps {
  stops: DayStop[];
  currentStop: DayStop | undefined;
  isToday: boolean;
  /** The patients of `stops`. */
  stopPatientIds: string[];
  /** Read only for a day without pins, and undefined until then. Null if no patient has a pin. */
  caseloadBounds: MapBounds | null | undefined;
  onOpenPatient(patientId: string): void;
}
