import type { Control } from 'react-hook-form';
import { z } from 'zod';
import { LIMITS } from '../../api/generated/limits';
import { TEXT } from '../../constant/text';
import type { Trip, Units } from '../../domain/records';
import { isReasonRequired, TRIP_CATEGORIES } from '../../domain/trips';
import {
  buildMilesSchema,
  buildTextSchema,
  TRIP_REASON_SCHEMA,
} from './fieldSchemas';

const { errors } = TEXT.mileage;

/** `trip` is null for a new trip. A tracked drive has no distance or reason yet. */
export function buildTripSchema(
  units: Units,
  trip: Trip | null,
  isTracked: boolean,
) {
  const typedMiles = buildMilesSchema(units).refine(
    miles => trip !== null || miles > 0,
    errors.distanceZero,
  );
  const purpose = buildTextSchema(LIMITS.Trip.purpose.maxLength);
  const zip = buildTextSchema(LIMITS.Trip.destinationZip.maxLength);
  return z
    .object({
      date: z.string(),
      miles: isTracked ? z.string().transform(() => 0) : typedMiles,
      reason: TRIP_REASON_SCHEMA,
      category: z.enum(TRIP_CATEGORIES),
      destinationCity: buildTextSchema(LIMITS.Trip.destinationCity.maxLength),
      // A visit's trip does not show these two fields.
      purpose: trip?.visitId ? purpose : purpose.min(1, errors.purposeRequired),
      destinationZip: trip?.visitId
        ? zip
        : zip.regex(/^(\d{5}(-?\d{4})?)?$/, errors.zipInvalid),
    })
    .refine(
      ({ miles, reason }) =>
        isTracked || reason !== '' || !isReasonRequired(trip, miles),
      { path: ['reason'], message: errors.reasonRequired },
    );
}

type TripSchema = ReturnType<typeof buildTripSchema>;

export type TripFormValues = z.input<TripSchema>;
export type TripFormControl = Control<
  TripFormValues,
  unknown,
  z.output<TripSchema>
>;
