import type { DoseEntry } from '@cairnwell/core/entities';
import {
  findLastInjection,
  formatMedicine,
  getCountedDate,
  getDoseDate,
  listCountedDoses,
} from '@cairnwell/core/medication';
import { isDateInRange, type SummaryRange } from '@cairnwell/core/progress';
import { formatDayAndMonth, formatEntryTime } from '@cairnwell/core/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useRecords, useToday } from '@/data';
import { LoadingIndicator, spaces, Typography } from '@/design';
import { InjectionSiteThumbnail, useNextDoseSummary } from '@/features/medication';
import { createDoseHeadline } from '@/features/timeline';
import { coachText } from '@/i18n/coach';
import { injectionSiteNames } from '@/i18n/medication';
import { describeRange } from './describeFigures';
import { DoseStrip } from './DoseStrip';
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
      <DoseStrip />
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
    <>
      <FigureText
        title={formatEntryTime(dose.takenAt, dose, today)}
        detail={formatMedicine(dose)}
      />
      <DoseStrip />
    </>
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
    <View style={styles.siteRow}>
      <View style={styles.siteText}>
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
      </View>
      {dose.injectionSite && <InjectionSiteThumbnail site={dose.injectionSite} />}
    </View>
  );
}

export function DoseCountAnswer({ range }: { range: SummaryRange }): ReactElement {
  const today = useToday();
  const plans = useRecords('medicationPlan').records;
  const { records, isLoading } = useRecords('doseEntry');
  if (isLoading) return <LoadingIndicator />;
  const doses = listCountedDoses(plans, records).filter((dose) =>
    isDateInRange(getCountedDate(dose), range),
  );
  const figure = createDoseHeadline(doses) ?? { title: text.noDoses };
  return <FigureText {...figure} period={describeRange(range, today)} />;
}

const styles = StyleSheet.create({
  siteRow: { flexDirection: 'row', alignItems: 'center', gap: spaces.sm },
  siteText: { flex: 1, gap: spaces.md },
});
