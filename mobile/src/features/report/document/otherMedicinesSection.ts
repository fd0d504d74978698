import { formatOtherMedicine, summarizeMedicinePeriods } from '@cairnwell/core/otherMedicines';
import { describeFrequency } from '@/features/otherMedicines';
import { otherMedicinesText } from '@/i18n/otherMedicines';
import { reportSectionNames } from '@/i18n/report';
import { formatReportDate, type ReportSources, type SummarySection } from './sources';

const text = otherMedicinesText.report;

export function createOtherMedicinesSection(sources: ReportSources): SummarySection {
  const { medicineSchedules, medicineDoses, startDate, today } = sources;
  const title = reportSectionNames.otherMedicines;
  const range = { startDate, endDate: today };
  const rows = summarizeMedicinePeriods(medicineSchedules, medicineDoses, range).map(
    ({ period, takenCount, skippedCount }) => [
      formatOtherMedicine(period),
      describeFrequency(period),
      otherMedicinesText.formatPeriod(
        formatReportDate(period.startDate),
        period.endDate && formatReportDate(period.endDate),
      ),
      text.formatCounts(takenCount, skippedCount),
    ],
  );
  if (rows.length === 0) return { title, message: text.empty };
  const columns = [
    { title: otherMedicinesText.genericName, widthPercent: 30 },
    { title: otherMedicinesText.form.frequency, widthPercent: 24 },
    { title: text.dates, widthPercent: 24 },
    { title: text.counts, widthPercent: 22 },
  ];
  return { title, table: { caption: text.caption, columns, rows } };
}
