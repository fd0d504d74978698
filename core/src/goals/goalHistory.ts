import {
  deriveRecordId,
  GOAL_FIELDS,
  type EntityFields,
  type GoalChange,
  type GoalField,
  type Profile,
} from '../entities';
import type { LocalDate } from '../time';

type Goals = Pick<Profile, GoalField>;

/** Returns the goal that applied on `date`. Null means that none was set. */
export function findGoalOnDate(
  goals: Goals,
  changes: readonly GoalChange[],
  field: GoalField,
  date: LocalDate,
): number | null {
  const nextChange = changes.reduce<GoalChange | undefined>(
    (earliest, change) =>
      change.field === field && change.date > date && (!earliest || change.date < earliest.date)
        ? change
        : earliest,
    undefined,
  );
  return nextChange ? nextChange.previousValue : goals[field];
}

/** Returns the records that keep `goals` for the days before `today`, once `nextGoals` are saved. */
export function listGoalChanges(
  goals: Goals,
  changes: readonly GoalChange[],
  nextGoals: Partial<Record<GoalField, unknown>>,
  today: LocalDate,
): { id: string; fields: EntityFields<'goalChange'> }[] {
  return GOAL_FIELDS.filter(
    (field) =>
      nextGoals[field] !== undefined &&
      nextGoals[field] !== goals[field] &&
      !changes.some((change) => change.field === field && change.date === today),
  ).map((field) => ({
    id: deriveRecordId('goalChange', field, today),
    fields: { field, date: today, previousValue: goals[field] },
  }));
}
