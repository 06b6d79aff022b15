import { TEXT } from '../../constant/text';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { NoViewerError } from '../../services/documents';
import { describeError } from '../../utils/describeError';
import { showToast } from '../Toast';

/** useAsyncAction for downloading or viewing a file. */
export function useFileAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
) {
  return useAsyncAction(action, error =>
    showToast({
      isError: true,
      message:
        error instanceof NoViewerError
          ? TEXT.documents.noViewer
          : describeError(error, TEXT.documents.downloadErrors),
    }),
  );
}
