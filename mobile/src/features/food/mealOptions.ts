import { MEALS } from '@cairnwell/core/entities';
import { mealNames } from '@/i18n/food';

export const MEAL_OPTIONS = MEALS.map((meal) => ({ value: meal, label: mealNames[meal] }));
