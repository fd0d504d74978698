import { test } from 'vitest';
import { runStandInSteps } from './standInRunner';
import { expectResults, WATCH_CASES } from './watchCases';

test.each(WATCH_CASES)('%s', async (_name, steps) => {
  expectResults(steps, await runStandInSteps(steps));
});
