// Usage: npm run check:native [-- --bundle | --prebuild]. With no flag, both parts run.
import { parseArgs } from 'node:util';
import { NATIVE_AREAS } from './areas';
import { checkBundles } from './checkBundles';
import { checkPrebuild } from './checkPrebuild';

const { values: flags } = parseArgs({
  options: { bundle: { type: 'boolean' }, prebuild: { type: 'boolean' } },
});
const isFullRun = !flags.bundle && !flags.prebuild;

const failures = [
  ...(isFullRun || flags.prebuild ? await checkPrebuild(NATIVE_AREAS) : []),
  ...(isFullRun || flags.bundle ? checkBundles(NATIVE_AREAS) : []),
];

if (failures.length > 0) {
  console.error(['Unmet expectations of scripts/native/areas:', ...failures].join('\n  '));
  process.exitCode = 1;
} else {
  console.log('Native checks passed.');
}
