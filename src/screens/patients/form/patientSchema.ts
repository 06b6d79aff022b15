import { z } from 'zod';
import { LIMITS } from '../../../api/generated/limits';
import { TEXT } from '../../../constant/text';
import {
  formatBirthDateInput,
  parseBirthDate,
} from '../../../domain/birthDate';
import { formatPhone, isPossiblePhone } from '../../../domain/phone';
import type { Patient } from '../../../domain/records';

type Schema = ReturnType<typeof buildPatientSchema>;
export type PatientFormValues = z.input<Schema>;
export type PatientFormOutput = z.output<Schema>;

function buildTextRule({ maxLength }: { maxLength: number }) {
  return z
    .string()
    .trim()
    .max(maxLength, TEXT.common.errors.formatTooLong(maxLength));
}

/** `storedPhone` is accepted unchanged, since an import keeps a number as its file wrote it. */
export function buildPatientSchema(today: string, storedPhone?: string | null) {
  const limits = LIMITS.Patient;
  const { errors, dobErrors } = TEXT.patients.form;
  return z.object({
    firstName: buildTextRule(limits.firstName).min(1, errors.firstName),
    lastName: buildTextRule(limits.lastName).min(1, errors.lastName),
    dob: z.string().transform((text, context) => {
      const { date, error } = parseBirthDate(text, today);
      if (error) {
        context.addIssue({ code: 'custom', message: dobErrors[error] });
        return z.NEVER;
      }
      return date;
    }),
    diagnosis: buildTextRule(limits.diagnosis),
    address: buildTextRule(limits.address).transform(text =>
      text.replace(/,?\s*\n\s*/g, ', '),
    ),
    phone: buildTextRule(limits.phone)
      .refine(
        text => text === '' || text === storedPhone || isPossiblePhone(text),
        errors.phone,
      )
      .transform(text => formatPhone(text) || null),
    mrn: buildTextRule(limits.mrn).transform(text => text || null),
    precautions: buildTextRule(limits.precautions),
    payer: buildTextRule(limits.payer).transform(text => text || null),
    isShared: z.boolean(),
  });
}

export function buildFormValues(patient: Patient | null): PatientFormValues {
  return {
    firstName: patient?.firstName ?? '',
    lastName: patient?.lastName ?? '',
    dob: patient ? formatBirthDateInput(patient.dob) : '',
    diagnosis: patient?.diagnosis ?? '',
    address: patient?.address ?? '',
    phone: formatPhone(patient?.phone ?? ''),
    mrn: patient?.mrn ?? '',
    precautions: patient?.precautions ?? '',
    payer: patient?.payer ?? '',
    isShared: true,
  };
}
