import type { Patient } from './records';

const LOCATION_FIELDS = ['city', 'zip', 'lat', 'lng', 'pinPrecision'];

/**
 * Returns `target` with `fields` taken from `source`. The location comes with the address, and
 * also when `source` alone has a manual pin for the same address.
 */
export function copyPatientFields(
  source: Patient,
  target: Patient,
  fields: string[],
): Patient {
  const hasBetterPin =
    source.address === target.address &&
    source.pinPrecision === 'manual' &&
    target.pinPrecision !== 'manual';
  const copiedFields =
    fields.includes('address') || hasBetterPin
      ? [...fields, ...LOCATION_FIELDS]
      : fields;
  const entries = Object.entries(source).filter(([name]) =>
    copiedFields.includes(name),
  );
  return { ...target, ...Object.fromEntries(entries) };
}
