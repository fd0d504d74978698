import type { LocalDate } from '@cairnwell/core/time';
import { router } from 'expo-router';

/** Opens the check-in of `date`, or of today. */
export function openCheckin(date?: LocalDate): void {
  router.navigate({ pathname: '/wellbeing/check-in', params: { date } });
}
