import { showToast } from '../components/Toast';
import { TEXT } from '../constant/text';
import { buildCallUrl } from '../domain/phone';
import type { Patient } from '../domain/records';
import { useServices } from './useServices';

function showCallError(): void {
  showToast({ message: TEXT.patients.chart.cannotCall, isError: true });
}

/** Opens the dialer with the patient's number, or says that it cannot. */
export function useCallPatient(): (patient: Patient) => Promise<void> {
  const { links } = useServices();
  return async patient => {
    const url = buildCallUrl(patient.phone ?? '');
    return url ? links.openUrl(url).catch(showCallError) : showCallError();
  };
}
