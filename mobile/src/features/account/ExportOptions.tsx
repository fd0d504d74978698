import {
  exportEndpoints,
  listImportableParts,
  type ExportFormat,
} from '@cairnwell/core/dataExport';
import { MINUTE_MS } from '@cairnwell/core/time';
import { useNavigation } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Sheet from 'lucide-react-native/icons/sheet';
import { useState, type ReactElement } from 'react';
import { flushOutbox, useActiveSession } from '@/data';
import { NoticeBanner, requestConfirmation } from '@/design';
import { SubmitButton, useOnlineSubmit } from '@/features/common';
import { accountText } from '@/i18n/account';
import { CsvPartButtons } from './CsvPartButtons';
import { TopicCard } from './TopicCard';
import { useExportCardText } from './useExportCardText';
import { useShareExport } from './useShareExport';

/** Years of workout routes are tens of megabytes. */
const EXPORT_TIMEOUT_MS = 3 * MINUTE_MS;
const FORMAT_ICONS = { json: Archive, csv: Sheet };

function confirmIncompleteExport(unsyncedCount: number): Promise<boolean> {
  const text = accountText.dataExport;
  return requestConfirmation({
    title: text.unsyncedTitle,
    message: text.formatUnsyncedMessage(unsyncedCount),
    confirmLabel: text.confirmUnsynced,
  });
}

function ExportCard({ format }: { format: ExportFormat }): ReactElement {
  const { action, ...cardText } = useExportCardText(format);
  const session = useActiveSession();
  const shareExport = useShareExport();
  const navigation = useNavigation();
  const [csvParts, setCsvParts] = useState<string[]>([]);
  const submission = useOnlineSubmit(async () => {
    const endpoint = exportEndpoints[format];
    const unsyncedCount = await flushOutbox(session);
    const text = await session.api.sendRequest(endpoint, {}, { timeoutMs: EXPORT_TIMEOUT_MS });
    // Leaving the screen cancels, so the share sheet never opens over another screen or session.
    if (!navigation.isFocused()) return;
    if (unsyncedCount > 0 && !(await confirmIncompleteExport(unsyncedCount))) return;
    if (format === 'csv') setCsvParts(listImportableParts(text));
    await shareExport(format, text);
  });
  return (
    <TopicCard icon={FORMAT_ICONS[format]} {...cardText}>
      <SubmitButton
        label={action}
        variant="tonal"
        submission={submission}
        onPress={submission.submitRequest}
      />
      {csvParts.length > 0 && <CsvPartButtons parts={csvParts} />}
    </TopicCard>
  );
}

export function ExportOptions(): ReactElement {
  return (
    <>
      <ExportCard format="json" />
      <ExportCard format="csv" />
      <NoticeBanner message={accountText.dataExport.note} />
    </>
  );
}
