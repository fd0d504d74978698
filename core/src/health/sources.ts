import {
  deriveRecordId,
  IMPORT_KINDS,
  type ImportKind,
  type SourceSetting,
  type WeightReading,
  type Workout,
} from '../entities';

export interface ConnectedSource {
  source: string;
  label: string;
  kinds: { kind: ImportKind; isEnabled: boolean; recordCount: number }[];
}

export function deriveSourceSettingId(source: string, kind: ImportKind): string {
  return deriveRecordId('sourceSetting', source, kind);
}

/** A source without a setting is imported. */
export function isImportEnabled(
  settings: readonly SourceSetting[],
  source: string,
  kind: ImportKind,
): boolean {
  return !settings.some(
    (setting) => setting.source === source && setting.kind === kind && !setting.importEnabled,
  );
}

/** Lists, by label, each source that has an imported record or a setting. */
export function listConnectedSources(
  records: readonly (WeightReading | Workout)[],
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
    if (record.externalId !== null) addCount(record, 'kind' in record ? record.kind : 'workout', 1);
  }
  return [...sources]
    .map(([source, { label, recordCounts }]) => ({
      source,
      label,
      kinds: IMPORT_KINDS.filter((kind) => recordCounts.has(kind)).map((kind) => ({
        kind,
        isEnabled: isImportEnabled(settings, source, kind),
        recordCount: recordCounts.get(kind) ?? 0,
      })),
    }))
    .sort((first, second) => first.label.localeCompare(second.label));
}
