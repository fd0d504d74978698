import { exportEndpoints, type ExportFormat } from '@cairnwell/core/dataExport';
import { MINUTE_MS } from '@cairnwell/core/time';
import { useNavigation } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Sheet from 'lucide-react-native/icons/sheet';
import type { ReactElement } from 'react';
import { flushOutbox, useActiveSession, useToday } from '@/data';
import { NoticeBanner, requestConfirmation } from '@/design';
import { SubmitButton, useOnlineSubmit } from '@/features/common';
import { accountText } from '@/i18n/account';
import { useServices } from '@/services';
import { TopicCard } from './TopicCard';

/** Years of workout routes are tens of megabytes. */
const EXPORT_TIMEOUT_MS = 3 * MINUTE_MS;
/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';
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
  const { action, ...cardText } = accountText.dataExport.formats[format];
  const session = useActiveSession();
  const { fileSharing } = useServices();
  const navigation = useNavigation();
  const today = useToday();
  const submission = useOnlineSubmit(async () => {
    const endpoint = exportEndpoints[format];
    const unsyncedCount = await flushOutbox(session);
    const text = await session.api.sendRequest(endpoint, {}, { timeoutMs: EXPORT_TIMEOUT_MS });
    // Leaving the screen cancels, so the share sheet never opens over another screen or session.
    if (!navigation.isFocused()) return;
    if (unsyncedCount > 0 && !(await confirmIncompleteExport(unsyncedCount))) return;
    await fileSharing.shareFile({
      fileName: `cairnwell-${today}.${format}`,
      mimeType: endpoint.fileType,
      content: format === 'csv' ? BYTE_ORDER_MARK + text : text,
    });
  });
  return (
    <TopicCard icon={FORMAT_ICONS[format]} {...cardText}>
      <SubmitButton
        label={action}
        variant="tonal"
        submission={submission}
        onPress={submission.submitRequest}
      />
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
