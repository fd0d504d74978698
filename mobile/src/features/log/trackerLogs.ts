import type { MedicineForm, Profile, Tracker } from '@cairnwell/core/entities';
import type { LucideIcon } from 'lucide-react-native';
import { discreetDoseIcon } from '@/design';
import type { TrackerLog } from '@/features/common';
import { medicineFormIcons } from '@/features/medication';
import { listEnabledTrackers } from '@/features/trackers';

export interface EnabledLog extends TrackerLog {
  tracker: Tracker;
}

/** Removes medicine names, body weights and the treatment's icons. */
function applyDiscreetMode(log: EnabledLog): EnabledLog {
  const replaceIcon = <Item extends { icon: LucideIcon }>(item: Item): Item =>
    log.tracker === 'medication' ? { ...item, icon: discreetDoseIcon } : item;
  return {
    ...log,
    tiles: log.tiles.map(replaceIcon),
    links: log.links.map(replaceIcon),
    listEntries: (getRecords, profile) =>
      log
        .listEntries(getRecords, profile)
        .map((entry) =>
          entry.discreetTitle
            ? { ...entry, title: entry.discreetTitle, details: undefined }
            : entry,
        )
        .map(replaceIcon),
  };
}

function applyMedicineForm(log: EnabledLog, medicineForm: MedicineForm): EnabledLog {
  if (log.tracker !== 'medication') return log;
  const icon = medicineFormIcons[medicineForm];
  return {
    ...log,
    tiles: log.tiles.map((tile) => ({ ...tile, icon })),
    links: log.links.map((link) => ({ ...link, icon })),
  };
}

export function listTrackerLogs(
  { enabledFeatures, discreetMode }: Profile,
  medicineForm: MedicineForm = 'injection',
): EnabledLog[] {
  const logs = listEnabledTrackers(enabledFeatures).map(({ tracker, getLog }) =>
    applyMedicineForm({ tracker, ...getLog() }, medicineForm),
  );
  return discreetMode ? logs.map(applyDiscreetMode) : logs;
}
