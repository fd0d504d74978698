import { listFoods } from '../../../catalogue';

const foodNames = new Set(
  listFoods()
    .flatMap(({ name, aliases }) => [name, ...aliases])
    .map((name) => name.toLowerCase().replace(/,.*/, ''))
    .flatMap((name) => [name, `${name}s`]),
);

/**
 * Whether one or two words of `text` name a catalogue food. Some names are ambiguous ("bitter",
 * "heart"), so a match must never prevent an escalation.
 */
export function hasCatalogueFood(text: string): boolean {
  const words = text.trim().split(' ');
  return words.some(
    (word, index) => foodNames.has(word) || foodNames.has(words.slice(index, index + 2).join(' ')),
  );
}
