import { findFreePort, type Environment } from '../stack/processes';
import { startApi } from '../stack/server';
import { createAgencies } from '../stack/syncClient';
import { runSeed } from './runSeed';

export interface SimulationOptions {
  /** The settings of a migrated server. The simulation starts its own API processes. */
  environment: Environment;
  seeds: number[];
  apiProcessCount: number;
  /** Every nth seed kills its API process in mid-push. A restart takes seconds. */
  killInterval: number;
  onSeedFinished?(seed: number, failure: string | null): void;
}

const SEEDS_PER_PROCESS = 3;

async function startKillableApi(settings: Environment) {
  // PostgreSQL itself is never killed, so waiting for its disk proves nothing.
  const environment = { ...settings, PGOPTIONS: '-c synchronous_commit=off' };
  const port = await findFreePort();
  let api = startApi(port, environment);
  async function waitUntilUp() {
    await api;
  }
  return {
    url: `http://127.0.0.1:${port}`,
    waitUntilUp,
    restart() {
      api = api
        .then(running => running.stop('SIGKILL'))
        .then(() => startApi(port, environment));
      return waitUntilUp();
    },
    stop: async () => (await api).stop(),
  };
}

/** Runs seeds in parallel, each on accounts of its own in the one database. */
export async function runSimulation(options: SimulationOptions) {
  const { environment, seeds, apiProcessCount, killInterval } = options;
  const [[stranger], ...agencies] = await createAgencies(
    environment,
    seeds.length + 1,
    2,
  );
  const jobs = seeds
    .map((seed, index) => ({ seed, colleagues: agencies[index] }))
    .values();
  const totals = { editCount: 0, conflictCount: 0, serverKillCount: 0 };
  const failures: { seed: number; message: string }[] = [];

  async function runProcess() {
    const server = await startKillableApi(environment);
    async function runJobs() {
      for (const { seed, colleagues } of jobs) {
        const killsServer = seed % killInterval === 0;
        try {
          const counts = await runSeed({
            seed,
            server,
            colleagues,
            stranger,
            killsServer,
          });
          totals.editCount += counts.editCount;
          totals.conflictCount += counts.conflictCount;
          totals.serverKillCount += Number(killsServer);
          options.onSeedFinished?.(seed, null);
        } catch (error) {
          // An API that did not restart ends the run, and is no failure of this seed.
          await server.waitUntilUp();
          failures.push({ seed, message: String(error) });
          options.onSeedFinished?.(seed, String(error));
        }
      }
    }
    await Promise.all(Array.from({ length: SEEDS_PER_PROCESS }, runJobs));
    await server.stop();
  }

  await Promise.all(Array.from({ length: apiProcessCount }, runProcess));
  return { ...totals, failures };
}
