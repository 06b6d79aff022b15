import { Platform } from 'react-native';
import { showToast } from '../components/Toast';
import { TEXT } from '../constant/text';
import { buildDirectionsUrl } from '../domain/directions';
import type { Patient } from '../domain/records';
import { useServices } from './useServices';
import { useSetting } from './useSession';

const SYSTEM_APP = Platform.OS === 'ios' ? 'apple' : 'google';

/** Opens the user's navigation app, or says why it cannot. It does not start a visit. */
export function useOpenDirections(): (patient: Patient) => Promise<void> {
  const { links } = useServices();
  const app = useSetting('navigationApp');
  return async patient => {
    const url = buildDirectionsUrl(
      patient,
      app === 'system' ? SYSTEM_APP : app,
    );
    if (url === null) {
      showToast({ message: TEXT.map.directions.noAddress, isError: true });
      return;
    }
    await links
      .openUrl(url)
      .catch(() =>
        showToast({ message: TEXT.map.directions.noApp, isError: true }),
      );
  };
}
