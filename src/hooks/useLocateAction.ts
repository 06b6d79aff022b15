import { showToast } from '../components/Toast';
import { TEXT } from '../constant/text';
import type { Coordinate } from '../domain/distance';
import { useAsyncAction } from './useAsyncAction';
import { useSession } from './useSession';

/** For a tap: asks for permission if needed, and says so when there is no position. */
export function useLocateAction(
  onLocated: (position: Coordinate) => unknown,
  { isPrecise = false } = {},
) {
  const { tracker } = useSession();
  return useAsyncAction(async () => {
    const position = await tracker.getCurrentPosition({
      canPrompt: true,
      isPrecise,
    });
    if (position) {
      await onLocated(position);
    } else {
      showToast({
        message: isPrecise ? TEXT.map.noPreciseLocation : TEXT.map.noLocation,
        isError: true,
      });
    }
  });
}
