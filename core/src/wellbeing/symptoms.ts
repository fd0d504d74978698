import { group } from 'd3-array';
import {
  SYMPTOMS,
  type CustomSymptom,
  type SymptomEntry,
  type SymptomSeverity,
  type Tracker,
  type WellbeingCheckin,
} from '../entities';
import { countDaysBetween, toLocalDate, type LocalDate } from '../time';

/** Names a listed symptom or one of the user's own. */
export type SymptomReference = Pick<SymptomEntry, 'symptom' | 'customSymptomId'>;

export interface DaySymptom extends SymptomReference {
  date: LocalDate;
  /** The distinct ratings given on `date`, in time order. A check-in gives none. */
  severities: SymptomSeverity[];
}

export function getSymptomKey({ symptom, customSymptomId }: SymptomReference): string {
  return customSymptomId ?? symptom;
}

/** Returns one item per date and symptom from both sources, in ascending date order. */
export function listDaySymptoms(
  checkins: readonly WellbeingCheckin[],
  entries: readonly SymptomEntry[],
): DaySymptom[] {
  const occurrences = [
    ...entries.map((entry) => ({ ...entry, date: toLocalDate(entry.at, entry.utcOffsetMinutes) })),
    ...checkins.flatMap(({ date, symptoms }) =>
      symptoms.map((symptom) => ({ date, symptom, customSymptomId: null, severity: null })),
    ),
  ];
  return [...group(occurrences, (item) => item.date + getSymptomKey(item)).values()]
    .flatMap((items) => {
      if (!items[0]) return [];
      const { date, symptom, customSymptomId } = items[0];
      const severities = [...new Set(items.flatMap(({ severity }) => severity ?? []))];
      return { date, symptom, customSymptomId, severities };
    })
    .sort((first, second) => countDaysBetween(second.date, first.date));
}

/** Lists the built-in symptoms. The one about injections needs the medication tracker. */
export function listBuiltInSymptoms(trackers: readonly Tracker[]): SymptomReference['symptom'][] {
  return SYMPTOMS.filter(
    (symptom) => symptom !== 'injectionSiteReaction' || trackers.includes('medication'),
  );
}

/** Lists the symptoms to offer: the most recently logged first, then the user's own, then the rest. */
export function listSymptomChoices(
  recentSymptoms: readonly SymptomReference[],
  customSymptoms: readonly CustomSymptom[],
  trackers: readonly Tracker[],
): SymptomReference[] {
  const choices = [
    ...customSymptoms
      .filter(({ isRetired }) => !isRetired)
      .map(({ id }): SymptomReference => ({ symptom: 'other', customSymptomId: id })),
    ...listBuiltInSymptoms(trackers).map((symptom) => ({ symptom, customSymptomId: null })),
  ];
  const recentKeys = recentSymptoms.map(getSymptomKey);
  const getLastIndex = (choice: SymptomReference): number =>
    recentKeys.lastIndexOf(getSymptomKey(choice));
  return choices.sort((first, second) => getLastIndex(second) - getLastIndex(first));
}
