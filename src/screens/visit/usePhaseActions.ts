import { advanceVisit, undoAdvance } from '../../actions/visit/visitActions';
import { hideToast, showToast } from '../../components';
import { TEXT } from '../../constant/text';
import { getNextPhase, type Phase, type TimedPhase } from '../../domain/phases';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useSession } from '../../hooks/useSession';

export function usePhaseActions(id: string, phase: TimedPhase) {
  const session = useSession();
  const { haptics } = session.services;

  const [undoPhase] = useAsyncAction(async (undonePhase: Phase) => {
    if (await undoAdvance(session, { id, phase: undonePhase })) {
      haptics.trigger('selection');
      hideToast();
    } else {
      showToast({ message: TEXT.visit.cannotUndo, isError: true });
    }
  });

  const [advancePhase] = useAsyncAction(async () => {
    const nextPhase = getNextPhase(phase);
    if (await advanceVisit(session, { id, phase })) {
      haptics.trigger(
        nextPhase === 'done' ? 'notificationSuccess' : 'impactMedium',
      );
      showToast({
        message: TEXT.visit.advanced[phase],
        action: {
          label: TEXT.common.undo,
          onPress: () => undoPhase(nextPhase),
        },
      });
    }
  });

  return { advancePhase, undoPhase };
}
