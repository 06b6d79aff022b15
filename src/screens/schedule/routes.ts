import { SLIDE_UP, type ScreenTable } from '../../navigation/screenTable';
import AppointmentFormScreen from './AppointmentFormScreen';
import MovePinScreen from './MovePinScreen';
import OptimizeScreen from './OptimizeScreen';

export type ScheduleParamList = {
  AppointmentForm:
    | { appointmentId?: string; patientId?: string; date?: string }
    | undefined;
  MovePin: { patientId: string };
  Optimize: { date: string };
};

export const SCHEDULE_SCREENS: ScreenTable<ScheduleParamList> = {
  AppointmentForm: { component: AppointmentFormScreen, options: SLIDE_UP },
  MovePin: { component: MovePinScreen, options: SLIDE_UP },
  Optimize: { component: OptimizeScreen, options: SLIDE_UP },
};
