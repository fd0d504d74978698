import { REPORT_PAGE } from '@cairnwell/core/report';
import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import type { FileSharingService, PdfService } from '@/services';

export function createPdfService(fileSharing: FileSharingService): PdfService {
  return {
    async sharePdf({ fileName, html }) {
      const { width, height, margin } = REPORT_PAGE;
      // iOS takes its margins from this option, and Android from the page's `@page` rule.
      const margins = { top: margin, right: margin, bottom: margin, left: margin };
      const { uri } = await printToFileAsync({ html, width, height, margins });
      try {
        await fileSharing.shareFile({ fileName, mimeType: 'application/pdf', content: { uri } });
      } finally {
        // `shareFile` moves the file away, unless it fails first.
        const printedFile = new File(uri);
        if (printedFile.exists) printedFile.delete();
      }
    },
  };
}
