const MIN_GOAL_BMI = 18.5;

export function calculateMinGoalWeightKg(heightCm: number): number {
  return (MIN_GOAL_BMI * heightCm ** 2) / 10_000;
}

/** False only when both values are known and give a BMI below `MIN_GOAL_BMI`. */
export function isGoalWeightAllowed(details: {
  heightCm: number | null;
  goalWeightKg: number | null;
}): boolean {
  const { heightCm, goalWeightKg } = details;
  if (heightCm === null || goalWeightKg === null) return true;
  return goalWeightKg >= calculateMinGoalWeightKg(heightCm);
}
