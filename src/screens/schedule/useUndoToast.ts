import type { AppointmentUpdate } from '../../actions/schedule/appointmentActions';
import { showToast } from '../../components';
import { TEXT } from '../../constant/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';

/** Returns a function that reports a change to the schedule, and offers to undo it. */
export function useUndoToast() {
  const [undo] = useAsyncAction((update: AppointmentUpdate) => update.undo());
  return (update: AppointmentUpdate, message: string): void =>
    showToast(
      update.count === 0
        ? { message: TEXT.schedule.toasts.unchanged, isError: true }
        : {
            message,
            action: { label: TEXT.common.undo, onPress: () => undo(update) },
          },
    );
}
