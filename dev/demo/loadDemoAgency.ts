import type { RunningServer } from '../stack/server';
export async function loadDemoAgency(_server: RunningServer): Promise<void> {}
