import { runSimulation } from '../../dev/simulation/runSimulation';
import { startTemporaryServer } from '../../dev/stack/temporaryServer';

const SEED_COUNT = 12;

test('devices converge and lose nothing under seeded faults', async () => {
  const server = await startTemporaryServer();

  const { failures, conflictCount } = await runSimulation({
    environment: server.environment,
    seeds: Array.from({ length: SEED_COUNT }, (_, index) => index + 1),
    apiProcessCount: 1,
    killInterval: 6,
  }).finally(server.stop);

  expect(failures).toEqual([]);
  expect(conflictCount).toBeGreaterThan(0);
}, 300_000);
