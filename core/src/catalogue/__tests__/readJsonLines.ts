import { readFileSync } from 'node:fs';

export function readJsonLines(url) {
  return readFileSync(url, 'utf8')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
}
