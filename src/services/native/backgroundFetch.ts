import type { BackgroundFetchService } from '../backgroundFetch';

export function createNativeBackgroundFetchService(): BackgroundFetchService {
  return {};
}
