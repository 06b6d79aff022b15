import { updateSettings } from '../../actions/settings/settingsActions';
import type { Settings } from '../../actions/settings/settingsSlice';
import { showToast } from '../../components';
import { useServices } from '../../hooks/useServices';
import { useAppDispatch } from '../../redux/hooks';
import { describeError } from '../../utils/describeError';

/** Unlike useAsyncAction, it accepts a change while the previous one is being stored. */
export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const dispatch = useAppDispatch();
  const { crashReporter } = useServices();
  return changes =>
    dispatch(updateSettings(changes)).catch(error => {
      crashReporter.report(error);
      showToast({ message: describeError(error), isError: true });
    });
}
