import type { ScreenTable } from '../../navigation/screenTable';

export type ScheduleParamList = {
  AppointmentForm:
    | { appointmentId?: string; patientId?: string; date?: string }
    | undefined;
  MovePin: { patientId: string };
};

export const SCHEDULE_SCREENS: ScreenTable<ScheduleParamList> = {};
