import type { DoseEntry } from '@cairnwell/core/entities';
import { findLastInjection, formatMedicine, getDoseDate } from '@cairnwell/core/medication';
import type { SummaryRange } from '@cairnwell/core/progress';
import { formatDayAndMonth, formatEntryTime } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { useRecords, useToday } from '@/data';
import { LoadingIndicator, Typography } from '@/design';
import { useNextDoseSummary } from '@/features/medication';
import { createDoseHeadline } from '@/features/timeline';
import { coachText } from '@/i18n/coach';
import { injectionSiteNames } from '@/i18n/medication';
import { describeRange } from './describeFigures';
import { FigureText } from './FigureText';

const text = coachText.records;

const isTaken = (dose: DoseEntry): boolean => dose.status === 'taken';

export function NextDoseAnswer(): ReactElement {
  const { headline, detail, note } = useNextDoseSummary();
  return (
    <>
      <FigureText title={headline} detail={detail} />
      {note ? (
        <Typography variant="caption" color="text">
          {note}
        </Typography>
      ) : null}
    </>
  );
}

export function LastDoseAnswer(): ReactElement {
  const today = useToday();
  const { records, isLoading } = useRecords('doseEntry');
  if (isLoading) return <LoadingIndicator />;
  const dose = records.findLast(isTaken);
  if (!dose) return <FigureText title={text.noDoses} />;
  return (
    <FigureText title={formatEntryTime(dose.takenAt, dose, today)} detail={formatMedicine(dose)} />
  );
}

/** An earlier dose's site is never given as the last dose's. */
export function InjectionSiteAnswer(): ReactElement {
  const today = useToday();
  const { records, isLoading } = useRecords('doseEntry');
  if (isLoading) return <LoadingIndicator />;
  const dose = records.findLast(isTaken);
  if (!dose) return <FigureText title={text.noDoses} />;
  const earlierDose = findLastInjection(records, dose.takenAt);
  return (
    <>
      <FigureText
        title={dose.injectionSite ? injectionSiteNames[dose.injectionSite] : text.noSite}
        detail={formatEntryTime(dose.takenAt, dose, today)}
      />
      {earlierDose?.injectionSite && (
        <Typography variant="caption" color="text">
          {text.formatEarlierSite(
            injectionSiteNames[earlierDose.injectionSite],
            formatDayAndMonth(getDoseDate(earlierDose), today),
          )}
        </Typography>
      )}
    </>
  );
}

export function DoseCountAnswer({ range }: { range: SummaryRange }): ReactElement {
  const today = useToday();
  const { records, isLoading } = useRecords('doseEntry', range);
  if (isLoading) return <LoadingIndicator />;
  const figure = createDoseHeadline(records) ?? { title: text.noDoses };
  return <FigureText {...figure} period={describeRange(range, today)} />;
}
