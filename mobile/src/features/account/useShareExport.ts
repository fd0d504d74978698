import { exportEndpoints, type ExportFormat } from '@cairnwell/core/dataExport';
import { useToday } from '@/data';
import { useServices } from '@/services';

/** Excel reads a CSV file as UTF-8 only when it starts with this. */
const BYTE_ORDER_MARK = '\uFEFF';

export function useShareExport(): (
  format: ExportFormat,
  text: string,
  fileNameSuffix?: string,
) => Promise<void> {
  const { fileSharing } = useServices();
  const today = useToday();
  return (format, text, fileNameSuffix = '') =>
    fileSharing.shareFile({
      fileName: `cairnwell-${today}${fileNameSuffix}.${format}`,
      mimeType: exportEndpoints[format].fileType,
      content: format === 'csv' ? BYTE_ORDER_MARK + text : text,
    });
}
