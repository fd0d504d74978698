// The fixtures hold invented values in real layouts. Their expected results are model-labelled.
import { readdirSync, readFileSync } from 'node:fs';
import { testLayout } from './support';

const FIXTURE_DIRECTORY = new URL('./fixtures/', import.meta.url);
const readFixture = (fileName: string) =>
  readFileSync(new URL(fileName, FIXTURE_DIRECTORY), 'utf8');

function formatExpected(item: Record<string, string>) {
  if (item.code) return `line ${item.lineNumber} ${item.code}`;
  const value =
    item.type === 'weight'
      ? `${item.weightKg} kg`
      : `${item.drugName} ${item.doseMg} mg ${item.status}`;
  return `${item.localDateTime ?? item.localDate} ${value}`;
}

for (const fileName of readdirSync(FIXTURE_DIRECTORY).filter((name) => name.endsWith('.csv'))) {
  const { rows, errors, options } = JSON.parse(
    readFixture(fileName.replace(/csv$/, 'expected.json')),
  );
  testLayout(fileName, [readFixture(fileName)], [...rows, ...errors].map(formatExpected), options);
}
