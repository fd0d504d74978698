import { formatOtherMedicine } from '@cairnwell/core/otherMedicines';
import type { SummaryRange } from '@cairnwell/core/progress';
import { formatRelativeDate, type LocalDate } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { useToday } from '@/data';
import { LoadingIndicator, ProgressBar } from '@/design';
import { describeOutcome, useChecklist } from '@/features/otherMedicines';
import { describeChecklistSummary, useChecklistSummary } from '@/features/weeklyReview';
import { coachText } from '@/i18n/coach';
import { joinDetails } from '@/i18n/common';
import { weeklyReviewText } from '@/i18n/weeklyReview';
import { describeRange } from './describeFigures';
import { FigureText, ItemText } from './FigureText';

const text = coachText.records;

/** Read-only, because Ask changes no record. */
function DayAnswer({ date }: { date: LocalDate }): ReactElement {
  const today = useToday();
  const checklist = useChecklist(date);
  if (!checklist) return <LoadingIndicator />;
  const { items, takenCount, scheduledCount } = checklist;
  const title =
    scheduledCount > 0
      ? weeklyReviewText.medicines.formatTicked(takenCount, scheduledCount)
      : text.nothingScheduled;
  return (
    <>
      <FigureText title={title} period={formatRelativeDate(date, today)} />
      {scheduledCount > 0 && <ProgressBar label={title} fraction={takenCount / scheduledCount} />}
      {items.map(({ id, medicine, time, dose }) => (
        <ItemText
          key={id}
          title={formatOtherMedicine(medicine)}
          detail={
            dose
              ? joinDetails(dose.scheduledTime, describeOutcome(dose))
              : joinDetails(time, text.notTicked)
          }
        />
      ))}
    </>
  );
}

function RangeAnswer({ range }: { range: SummaryRange }): ReactElement {
  const today = useToday();
  const summary = useChecklistSummary(range);
  if (!summary) return <LoadingIndicator />;
  const figure = describeChecklistSummary(summary) ?? { title: text.notLogged };
  return <FigureText {...figure} period={describeRange(range, today)} />;
}

/** A `range` without a start gets the checklist of its last day. */
export function OtherMedicinesAnswer({ range }: { range: SummaryRange }): ReactElement {
  const { startDate, endDate } = range;
  return (startDate ?? endDate) === endDate ? (
    <DayAnswer date={endDate} />
  ) : (
    <RangeAnswer range={range} />
  );
}
