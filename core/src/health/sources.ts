import {
  deriveRecordId,
  IMPORT_KINDS,
  type EntityFields,
  type ImportKind,
  type SourceSetting,
  type Tracker,
  type VitalReading,
  type WeightReading,
  type Workout,
} from '../entities';
import type { Timestamp } from '../time';

const MAX_DISABLED_PERIOD_COUNT = 1000;

type ImportedRecord = WeightReading | VitalReading | Workout;

export interface ConnectedSource {
  source: string;
  label: string;
  kinds: { kind: ImportKind; isEnabled: boolean; recordCount: number }[];
}

export function deriveSourceSettingId(source: string, kind: ImportKind): string {
  return deriveRecordId('sourceSetting', source, kind);
}

/** Undefined for a record that did not come from a health store. */
function getImportKind(record: ImportedRecord): ImportKind | undefined {
  const kind = 'kind' in record ? record.kind : 'workout';
  return record.externalId === null || kind === 'hba1c' ? undefined : kind;
}

/** Returns the tracker that must be enabled for `kind` to be imported. */
export function getImportTracker(kind: ImportKind): Tracker {
  if (kind === 'workout') return 'movement';
  return kind === 'bloodPressure' || kind === 'glucose' ? 'readings' : 'weight';
}

export function findSourceSetting(
  settings: readonly SourceSetting[],
  source: string,
  kind: ImportKind,
): SourceSetting | undefined {
  return settings.find((setting) => setting.source === source && setting.kind === kind);
}

/** Returns an enabled setting for each source and kind without one, so that its switch outlives its records. */
export function listMissingSourceSettings(
  records: readonly ImportedRecord[],
  settings: readonly SourceSetting[],
): SourceSetting[] {
  const allSettings = [...settings];
  for (const record of records) {
    const { source, sourceLabel } = record;
    const kind = getImportKind(record);
    if (!kind || findSourceSetting(allSettings, source, kind)) continue;
    const identity = { id: deriveSourceSettingId(source, kind), updatedAt: 0 };
    allSettings.push({
      ...identity,
      source,
      sourceLabel,
      kind,
      importEnabled: true,
      disabledPeriods: [],
    });
  }
  return allSettings.slice(settings.length);
}

/**
 * Opens or closes a disabled period. `earliestExcludedAt` is the time of the oldest sample that
 * arrived during it, which can precede the switch.
 */
export function switchSourceSetting(
  setting: SourceSetting | undefined,
  importEnabled: boolean,
  now: Timestamp,
  earliestExcludedAt: Timestamp = now,
): Pick<EntityFields<'sourceSetting'>, 'importEnabled' | 'disabledPeriods'> {
  const periods = setting?.disabledPeriods ?? [];
  // A setting that release 1.0.0 disabled has no period.
  const disabledAt =
    periods.find(({ end }) => end === null)?.start ??
    (setting?.importEnabled === false ? setting.updatedAt : now);
  const period = {
    start: Math.min(disabledAt, earliestExcludedAt),
    end: importEnabled ? now : null,
  };
  return {
    importEnabled,
    disabledPeriods: [...periods.filter(({ end }) => end !== null), period].slice(
      -MAX_DISABLED_PERIOD_COUNT,
    ),
  };
}

/** Lists, by label, each source that has an imported record or a setting. */
export function listConnectedSources(
  records: readonly ImportedRecord[],
  settings: readonly SourceSetting[],
): ConnectedSource[] {
  const sources = new Map<string, { label: string; recordCounts: Map<ImportKind, number> }>();

  function addCount(
    { source, sourceLabel }: Pick<Workout, 'source' | 'sourceLabel'>,
    kind: ImportKind,
    count: number,
  ): void {
    const recordCounts = sources.get(source)?.recordCounts ?? new Map<ImportKind, number>();
    recordCounts.set(kind, (recordCounts.get(kind) ?? 0) + count);
    sources.set(source, { label: sourceLabel ?? source, recordCounts });
  }

  for (const setting of settings) addCount(setting, setting.kind, 0);
  for (const record of records) {
    const kind = getImportKind(record);
    if (kind) addCount(record, kind, 1);
  }
  return [...sources]
    .map(([source, { label, recordCounts }]) => ({
      source,
      label,
      kinds: IMPORT_KINDS.filter((kind) => recordCounts.has(kind)).map((kind) => ({
        kind,
        isEnabled: findSourceSetting(settings, source, kind)?.importEnabled ?? true,
        recordCount: recordCounts.get(kind) ?? 0,
      })),
    }))
    .sort((first, second) => first.label.localeCompare(second.label));
}
