import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { z } from 'zod';
import {
  Button,
  FieldMessage,
  FormSheet,
  FormTextField,
  SheetScroll,
  useSheetDiscardGuard,
} from '..';
import { correctVisitTimes } from '../../actions/visit/visitActions';
import { LIMITS } from '../../api/generated/limits';
import { TEXT } from '../../constant/text';
import {
  getPhaseSeconds,
  listEnteredPhases,
  type TimedPhase,
} from '../../domain/phases';
import { useAppForm } from '../../hooks/useAppForm';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useSession';
import { buildTextSchema } from '../mileage/fieldSchemas';
import SuggestedTextField from '../mileage/SuggestedTextField';
import type { VisitSheetProps } from './VisitSheetProps';

const MAX_MINUTES = 24 * 60;
const LABELS = TEXT.visit.correction;

/** Text to seconds, or to undefined when the field is unchanged. */
function buildMinutesSchema(initialText: string) {
  return z
    .string()
    .trim()
    .regex(/^\d+$/, LABELS.invalidMinutes)
    .transform(text => (text === initialText ? undefined : Number(text) * 60))
    .refine((seconds = 0) => seconds <= MAX_MINUTES * 60, LABELS.tooLong);
}

function CorrectTimesForm({ visit, onClose }: VisitSheetProps) {
  const session = useSession();
  const [openedAtMs] = useState(session.services.clock.getTime);
  const formatMinutes = (phase: TimedPhase) =>
    String(Math.round(getPhaseSeconds(visit, phase, openedAtMs) / 60));
  const [initial] = useState({
    traveling: formatMinutes('traveling'),
    on_site: formatMinutes('on_site'),
    documenting: formatMinutes('documenting'),
    reason: '',
  });
  const { control, handleSubmit, formState, setError } = useAppForm({
    resolver: zodResolver(
      z.object({
        traveling: buildMinutesSchema(initial.traveling),
        on_site: buildMinutesSchema(initial.on_site),
        documenting: buildMinutesSchema(initial.documenting),
        reason: buildTextSchema(LIMITS.TimeCorrection.reason.maxLength).min(
          1,
          LABELS.reasonRequired,
        ),
      }),
    ),
    defaultValues: initial,
  });
  useSheetDiscardGuard(formState.isDirty);
  const [submit, isSaving] = useAsyncAction(
    handleSubmit(async ({ reason, ...secondsByPhase }) => {
      if (Object.values(secondsByPhase).every(value => value === undefined)) {
        setError('root', { message: LABELS.unchanged });
        return;
      }
      await correctVisitTimes(session, visit, secondsByPhase, reason);
      onClose();
    }),
  );
  const formError = formState.errors.root?.message;
  return (
    <>
      <SheetScroll>
        {listEnteredPhases(visit).map(phase => (
          <FormTextField
            key={phase}
            control={control}
            name={phase}
            label={TEXT.visit.phases[phase]}
            suffix={LABELS.unit}
            keyboardType="number-pad"
            selectTextOnFocus
          />
        ))}
        <SuggestedTextField
          control={control}
          name="reason"
          label={TEXT.mileage.trip.reason}
          suggestions={LABELS.reasons}
        />
        {formError && <FieldMessage message={formError} />}
      </SheetScroll>
      <Button label={LABELS.submit} isLoading={isSaving} onPress={submit} />
    </>
  );
}

export default function CorrectTimesSheet(props: VisitSheetProps) {
  return (
    <FormSheet
      isOpen={props.isOpen}
      onClose={props.onClose}
      title={LABELS.action}
      subtitle={LABELS.subtitle}
      hasOwnScroll
    >
      <CorrectTimesForm {...props} />
    </FormSheet>
  );
}
