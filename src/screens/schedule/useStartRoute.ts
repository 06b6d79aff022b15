import type { DayEntry } from '../../domain/dayPlan';
import { getPinState } from '../../domain/pins';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useOpenDirections } from '../../hooks/useOpenDirections';
import { useStartVisit } from '../../hooks/useStartVisit';

/** Starts the Traveling phase and tracking, and only then opens the navigation app. */
export function useStartRoute() {
  const startVisit = useStartVisit();
  const openDirections = useOpenDirections();
  return useAsyncAction(async ({ appointment, patient }: DayEntry) => {
    const isStarted = await startVisit(appointment);
    if (isStarted && getPinState(patient) !== 'noAddress') {
      await openDirections(patient);
    }
  });
}
