import type { PlanWrite } from '@cairnwell/core/medication';
import type { RecordChange } from '@/data';

export function toPlanChanges(writes: readonly PlanWrite[]): RecordChange[] {
  return writes.map((write) => ({ ...write, entity: 'medicationPlan' }));
}
