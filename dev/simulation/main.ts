/** `npm run simulate:sync -- [--count 1000] [--first 1]` runs seeds of the sync simulation. */
import { loadavg } from 'node:os';
import { parseArgs } from 'node:util';
import { startTemporaryServer } from '../stack/temporaryServer';
import { runSimulation } from './runSimulation';

const PROGRESS_INTERVAL = 50;

function printProgress(seed: number, failure: string | null): void {
  if (failure || seed % PROGRESS_INTERVAL === 0) {
    console.error(`seed=${seed}: ${failure ?? 'passed'}`);
  }
}

async function main(): Promise<void> {
  const { values } = parseArgs({
    options: {
      count: { type: 'string', default: '1000' },
      first: { type: 'string', default: '1' },
    },
  });
  const seeds = Array.from(
    { length: Number(values.count) },
    (_, index) => Number(values.first) + index,
  );
  const server = await startTemporaryServer();
  try {
    const startTime = performance.now();
    const { failures, ...totals } = await runSimulation({
      environment: server.environment,
      seeds,
      apiProcessCount: 3,
      killInterval: 50,
      onSeedFinished: printProgress,
    });
    const seconds = Math.round((performance.now() - startTime) / 1000);
    console.log({
      seedCount: seeds.length,
      failureCount: failures.length,
      ...totals,
      seconds,
      load: loadavg()[0],
    });
    process.exitCode = failures.length > 0 ? 1 : 0;
  } finally {
    await server.stop();
  }
}

main();
