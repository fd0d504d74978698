import { router } from 'expo-router';

/** Opens the entry `id`, or a new one. */
export function openSymptom(id?: string): void {
  router.navigate({ pathname: '/wellbeing/entry', params: { id } });
}
