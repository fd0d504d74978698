import fc from 'fast-check';
import { afterEach, test, vi } from 'vitest';
import * as z from 'zod';
import { createTestServer } from '../../../../../server/src/__tests__/harness';
import { createAccountBackend } from './backend';
import { scheduleArbitrary } from './schedules';
import { Simulation } from './simulation';

const { SIMULATION_RUN_COUNT: runCount, SIMULATION_SEED: seed } = z
  .object({
    SIMULATION_RUN_COUNT: z.coerce.number().int().positive().default(50),
    SIMULATION_SEED: z.coerce.number().int().default(1),
  })
  .parse(process.env);
const PROGRESS_INTERVAL = 250;

const server = await createTestServer({ settings: { LOG_LEVEL: 'silent' } });
// No schedule stops PostgreSQL, so a commit need not wait for the disk.
const [{ name }] = await server.queryRows('select quote_ident(current_database()) as name');
await server.queryRows(`alter database ${name} set synchronous_commit = off`);
await server.queryRows('set synchronous_commit = off');
await server.app.ready();

afterEach(() => vi.useRealTimers());

test(
  `three devices converge on the model in ${runCount} fault schedules from seed ${seed}`,
  { timeout: 120_000 + runCount * 2000 },
  async () => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'] });
    let passedCount = 0;
    await fc.assert(
      fc.asyncProperty(scheduleArbitrary, async ({ pageSize, steps }) => {
        vi.clearAllTimers();
        await new Simulation(await createAccountBackend(server, pageSize)).runSteps(steps);
        if (++passedCount % PROGRESS_INTERVAL === 0) console.info(`passedCount=${passedCount}`);
      }),
      { numRuns: runCount, seed },
    );
  },
);
