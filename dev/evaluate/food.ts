import { searchCatalogue, type Food } from '@cairnwell/core/catalogue';
import * as z from 'zod';

const inputSchema = z.object({ query: z.string() });

type SearchResult = Pick<Food, 'name' | 'cofidCode' | 'kcalPer100g'>;

export function evaluateCase(input: unknown): { results: SearchResult[] } {
  const foods = searchCatalogue(inputSchema.parse(input).query, { limit: 5 });
  return {
    results: foods.map(({ name, cofidCode, kcalPer100g }) => ({ name, cofidCode, kcalPer100g })),
  };
}
