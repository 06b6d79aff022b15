import { SLIDE_UP, type ScreenTable } from '../../navigation/screenTable';
import AppointmentFormScreen from './AppointmentFormScreen';

export type ScheduleParamList = {
  AppointmentForm:
    | { appointmentId?: string; patientId?: string; date?: string }
    | undefined;
  MovePin: { patientId: string };
  Optimize: { date: string };
};

export const SCHEDULE_SCREENS: ScreenTable<ScheduleParamList> = {
  AppointmentForm: { component: AppointmentFormScreen, options: SLIDE_UP },
};
