import { buildMealItem } from '@cairnwell/core/catalogue';
import type { MealItem } from '@cairnwell/core/entities';
import { parseMeal } from '@cairnwell/core/mealParser';
import * as z from 'zod';

const inputSchema = z.object({ transcript: z.string() });

type MealEntry = Pick<MealItem, 'name' | 'grams' | 'kcal'> & { cofidCode?: string };

export function evaluateCase(input: unknown): { entries: MealEntry[]; unresolved: string[] } {
  const result = parseMeal(inputSchema.parse(input).transcript);
  const entries: MealEntry[] = [];
  const unresolved: string[] = [];
  for (const { text, match, issue } of result.status === 'parsed' ? result.phrases : []) {
    if (match && !issue) {
      const { name, grams, kcal } = buildMealItem(match.food, match.selection);
      entries.push({ name, cofidCode: match.food.cofidCode, grams, kcal });
    } else {
      unresolved.push(text);
    }
  }
  return { entries, unresolved };
}
