import { zodResolver } from '@hookform/resolvers/zod';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import {
  Banner,
  Button,
  DateField,
  Field,
  FormTextField,
  SegmentedControl,
  useSheetDiscardGuard,
  SheetScroll,
} from '..';
import type { TripInput } from '../../actions/mileage/tripActions';
import { TEXT } from '../../constant/text';
import type { Trip } from '../../domain/records';
import { getTripStatus, TRIP_CATEGORIES } from '../../domain/trips';
import { useAppForm } from '../../hooks/useAppForm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useCurrentDate } from '../../hooks/useCurrentTime';
import { useSetting } from '../../hooks/useSession';
import { formatMilesInput } from './fieldSchemas';
import SuggestedTextField from './SuggestedTextField';
import TripDetailFields from './TripDetailFields';
import { buildTripSchema, type TripFormValues } from './tripSchema';

const LABELS = TEXT.mileage.trip;
const CATEGORY_OPTIONS = TRIP_CATEGORIES.map(value => ({
  value,
  label: TEXT.mileage.categories[value],
}));

interface TripFormProps {
  /** Null for a new trip. */
  trip: Trip | null;
  defaultValues: TripFormValues;
  isTracked?: boolean;
  /** `header` and `footer` scroll with the fields, before and after them. */
  header?: ReactNode;
  footer?: ReactNode;
  onSubmit(input: TripInput): Promise<void>;
}

export default function TripForm({
  trip,
  defaultValues,
  isTracked = false,
  header,
  footer,
  onSubmit,
}: TripFormProps) {
  const units = useSetting('units');
  const currentDate = useCurrentDate();
  const { control, handleSubmit, formState } = useAppForm({
    resolver: zodResolver(buildTripSchema(units, trip, isTracked)),
    defaultValues,
  });
  const [submit, isSaving] = useAsyncAction(handleSubmit(onSubmit));
  useSheetDiscardGuard(formState.isDirty);

  return (
    <>
      <SheetScroll>
        {header}
        {trip && getTripStatus(trip) === 'needs_review' && (
          <Banner
            tone="warning"
            icon={TriangleAlert}
            title={TEXT.mileage.formatReviewReasons(trip.reviewReasons)}
            message={LABELS.reviewMessage}
          />
        )}
        {!trip && <TripDetailFields control={control} />}
        {!isTracked && !trip?.visitId && !trip?.startedAt && (
          <Controller
            control={control}
            name="date"
            render={({ field: { value, onChange } }) => (
              <DateField
                label={LABELS.date}
                value={value}
                onChange={onChange}
                maxDate={currentDate}
              />
            )}
          />
        )}
        {!isTracked && (
          <>
            <FormTextField
              control={control}
              name="miles"
              label={LABELS.distance}
              suffix={units}
              keyboardType="decimal-pad"
              selectTextOnFocus
              help={
                trip && trip.measuredMiles !== null
                  ? LABELS.formatMeasured(
                      `${formatMilesInput(trip.measuredMiles, units)} ${units}`,
                    )
                  : undefined
              }
            />
            <SuggestedTextField
              control={control}
              name="reason"
              label={LABELS.reason}
              help={trip ? LABELS.editReasonHelp : LABELS.reasonHelp}
              suggestions={trip ? LABELS.reasons : LABELS.typedReasons}
            />
          </>
        )}
        {trip && !trip.visitId && <TripDetailFields control={control} />}
        <Controller
          control={control}
          name="category"
          render={({ field: { value, onChange } }) => (
            <Field
              label={LABELS.category}
              help={value === 'business' ? undefined : LABELS.excludedHelp}
            >
              <SegmentedControl
                label={LABELS.category}
                options={CATEGORY_OPTIONS}
                value={value}
                onChange={onChange}
              />
            </Field>
          )}
        />
        {footer}
      </SheetScroll>
      <Button
        label={isTracked ? TEXT.mileage.drive.start : LABELS.save}
        isLoading={isSaving}
        onPress={submit}
      />
    </>
  );
}
