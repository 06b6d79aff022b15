import {
  findExistingVisit,
  startVisit,
  type StartPhase,
  type StartResult,
} from '../actions/visit/startVisit';
import { showToast } from '../components/Toast';
import { TEXT } from '../constant/text';
import { formatPatientName } from '../domain/names';
import type { Appointment } from '../domain/records';
import { useAppNavigation } from '../navigation/routes';
import { useSession } from './useSession';
import { useSubscriptionGate } from './useSubscriptionGate';

type StartVisit = (
  appointment: Pick<Appointment, 'id'>,
  options?: { phase?: StartPhase },
) => Promise<boolean>;

/** Starts or resumes a visit and opens it. Resolves to true once it runs, with tracking started. */
export function useStartVisit(): StartVisit {
  const session = useSession();
  const navigation = useAppNavigation();
  const gate = useSubscriptionGate();

  function openVisit(visitId: string) {
    navigation.navigate('Visit', { visitId }, { pop: true });
  }

  function startIfSubscribed(appointmentId: string, phase?: StartPhase) {
    let result: Promise<StartResult | null> = Promise.resolve(null);
    gate(() => {
      session.services.haptics.trigger('impactMedium');
      result = startVisit(session, appointmentId, phase);
    });
    return result;
  }

  return async ({ id }, options) => {
    const result =
      (await findExistingVisit(session, id)) ??
      (await startIfSubscribed(id, options?.phase));
    if (!result) {
      return false;
    }
    if (result.status === 'blocked') {
      const { patient, visit } = result.activeVisit;
      showToast({
        message: TEXT.visit.formatOneAtATime(formatPatientName(patient)),
        isError: true,
        action: { label: TEXT.visit.open, onPress: () => openVisit(visit.id) },
      });
      return false;
    }
    openVisit(result.visitId);
    return result.status !== 'finished';
  };
}
