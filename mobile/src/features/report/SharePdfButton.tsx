import { renderReportHtml } from '@cairnwell/core/report';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';
import { useToday } from '@/data';
import { renderChartSvg } from '@/design/charts';
import { SubmitButton, useOnlineSubmit } from '@/features/common';
import { reportText } from '@/i18n/report';
import { useServices } from '@/services';
import type { SummaryDocument } from './document/sources';

export function SharePdfButton({ summary }: { summary: SummaryDocument | null }): ReactElement {
  const { pdf } = useServices();
  const today = useToday();
  const { isPending, error, submitRequest } = useOnlineSubmit(async (document: SummaryDocument) =>
    pdf.sharePdf({
      fileName: `cairnwell-summary-${today}.pdf`,
      html: renderReportHtml(document, renderChartSvg),
    }),
  );
  return (
    <SubmitButton
      label={reportText.share}
      icon={Share}
      isDisabled={!summary?.sections.length}
      submission={{ isPending, errorMessage: error ? reportText.failed : undefined }}
      onPress={() => summary && submitRequest(summary)}
    />
  );
}
