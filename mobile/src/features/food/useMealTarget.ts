import { localDateSchema, MEALS } from '@cairnwell/core/entities';
import { getMealAt, type MealTarget } from '@cairnwell/core/food';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

/** Starts from the route's `meal` and `date` parameters, or else from the time of day. */
export function useMealTarget(): [MealTarget, (target: MealTarget) => void] {
  const params = useLocalSearchParams<{ meal?: string; date?: string }>();
  return useState<MealTarget>(() => ({
    meal: MEALS.find((meal) => meal === params.meal) ?? getMealAt(Date.now()),
    date: params.date ? localDateSchema.safeParse(params.date).data : undefined,
  }));
}
