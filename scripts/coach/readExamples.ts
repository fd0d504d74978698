import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { DECLINED_CATEGORIES, type MessageCategory } from '@cairnwell/core/coach';
import { listFeatures, normalizeWording } from '@cairnwell/core/coach/classifier';

const EXAMPLES_DIRECTORY = join(import.meta.dirname, 'examples');
const TEST_CASES_DIRECTORY = join(import.meta.dirname, '../../core/src/coach/__tests__/cases');

export interface Example {
  category: MessageCategory;
  features: string[];
}

export function hashExamples(examples: readonly Example[]): string {
  return createHash('sha256').update(JSON.stringify(examples)).digest('hex');
}

function readMessages(category: MessageCategory): string[] {
  const directory = join(EXAMPLES_DIRECTORY, category);
  return readdirSync(directory)
    .map((fileName) => join(directory, fileName))
    .concat(join(TEST_CASES_DIRECTORY, `${category}.txt`))
    .filter((path) => path.endsWith('.txt'))
    .flatMap((path) => readFileSync(path, 'utf8').trim().split('\n'));
}

/** Returns the distinct training examples in the order of their hashes, which shuffles them. */
export function readExamples(): Example[] {
  const examples = [...DECLINED_CATEGORIES, 'general' as const].flatMap((category) =>
    readMessages(category).map((message) => ({
      category,
      features: listFeatures(normalizeWording(message)),
    })),
  );
  return [...new Map(examples.map((example) => [hashExamples([example]), example]))]
    .sort(([leftHash], [rightHash]) => (leftHash < rightHash ? -1 : 1))
    .map(([, example]) => example);
}
