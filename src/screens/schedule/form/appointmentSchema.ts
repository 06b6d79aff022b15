import { z } from 'zod';
import { LIMITS } from '../../../api/generated/limits';
import { TEXT } from '../../../constant/text';
import { MAX_SERIES_WEEK_COUNT } from '../../../domain/appointments';

const { durationMin, notes } = LIMITS.Appointment;

export const VISIT_TYPES = ['eval', 'routine', 'discharge', 'other'] as const;

export const appointmentSchema = z.object({
  patientId: z.string().min(1, TEXT.schedule.form.patientRequired),
  date: z.string(),
  time: z.string(),
  durationMin: z.number().min(durationMin.minimum).max(durationMin.maximum),
  fixedTime: z.boolean(),
  type: z.enum(VISIT_TYPES),
  notes: z
    .string()
    .trim()
    .max(notes.maxLength, TEXT.common.errors.formatTooLong(notes.maxLength)),
  recurrence: z
    .object({
      weekdays: z.array(z.number()),
      weekCount: z.number().min(1).max(MAX_SERIES_WEEK_COUNT),
    })
    .refine(
      ({ weekdays }) => weekdays.length > 0,
      TEXT.schedule.form.weekdaysRequired,
    )
    .nullable(),
});

export type AppointmentValues = z.infer<typeof appointmentSchema>;
