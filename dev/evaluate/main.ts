// Runs product code on JSON Lines: one input object per line in, one output object per line out.
import { createInterface } from 'node:readline';

interface Suite {
  /** Validates one input object and returns its output, or a promise of it. */
  evaluateCase: (input: unknown) => unknown;
}

const suiteLoaders = new Map<string, () => Promise<Suite>>([
  ['catalog', () => import('./catalog')],
  ['coach', () => import('./coach')],
  ['csv', () => import('./csv')],
  ['food', () => import('./food')],
  ['meal', () => import('./meal')],
]);

const loadSuite = suiteLoaders.get(process.argv[2] ?? '');
if (!loadSuite) {
  console.error(
    `Usage: npm run -s evaluate -- <${[...suiteLoaders.keys()].join('|')}> < cases.jsonl`,
  );
  process.exit(2);
}

const { evaluateCase } = await loadSuite();
for await (const line of createInterface({ input: process.stdin })) {
  if (line.trim()) console.log(JSON.stringify(await evaluateCase(JSON.parse(line))));
}
