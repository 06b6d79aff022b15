import { getApplication } from '../../application';
import type { DeviceServices } from '../../services';

/** Lets Android sync after the app was closed. The entry point calls this once, at load. */
export function registerHeadlessSync(services: DeviceServices): void {
  services.backgroundFetch.registerHeadlessTask(async () => {
    const { ready, runtime } = getApplication(services);
    await ready;
    await runtime.session?.sync.syncNow();
  });
}
