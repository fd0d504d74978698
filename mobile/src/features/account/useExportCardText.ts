import type { ExportFormat } from '@cairnwell/core/dataExport';
import { useProfile } from '@/data';
import { accountText } from '@/i18n/account';

const CSV_TRACKERS = ['medication', 'weight'] as const;

/** Returns the text of the card for `format`, which names no tracker that is switched off. */
export function useExportCardText(format: ExportFormat): {
  title: string;
  description: string;
  action: string;
} {
  const { enabledFeatures } = useProfile();
  const { formats, neutralCsv } = accountText.dataExport;
  const enabledTrackers = CSV_TRACKERS.filter((tracker) => enabledFeatures.includes(tracker));
  if (format === 'json' || enabledTrackers.length === CSV_TRACKERS.length) return formats[format];
  return {
    ...formats.csv,
    title: neutralCsv.title,
    description: neutralCsv.descriptions[enabledTrackers[0] ?? 'none'],
  };
}
