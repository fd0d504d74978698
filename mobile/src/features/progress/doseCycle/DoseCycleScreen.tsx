import type { Symptom } from '@cairnwell/core/entities';
import { formatNumber } from '@cairnwell/core/numbers';
import {
  DOSE_CYCLE_WINDOW_DAY_COUNT,
  MIN_DOSE_CYCLE_CHECKIN_COUNT,
  MIN_DOSE_CYCLE_DOSE_COUNT,
  type DoseCycle,
} from '@cairnwell/core/progress';
import { CHECKIN_RATINGS, type CheckinScale } from '@cairnwell/core/wellbeing';
import { useState, type ReactElement } from 'react';
import {
  LoadingIndicator,
  NoticeBanner,
  OptionGroup,
  ScreenLayout,
  SectionTitle,
  StatusMessage,
  SurfaceCard,
  trackerIcons,
  Typography,
} from '@/design';
import { progressText } from '@/i18n/progress';
import { scaleNames, symptomNames } from '@/i18n/wellbeing';
import { DayBars } from './DayBars';
import { useDoseCycle } from './useDoseCycle';

const text = progressText.doseCycle;
const SCALES: readonly CheckinScale[] = ['mood', 'energy'];

function SymptomBars({ cycle }: { cycle: DoseCycle }): ReactElement {
  const [chosenSymptom, setChosenSymptom] = useState<Symptom>();
  const total =
    cycle.symptoms.find(({ symptom }) => symptom === chosenSymptom) ?? cycle.symptoms[0];
  if (!total)
    return (
      <SurfaceCard>
        <Typography>{text.noSymptoms}</Typography>
      </SurfaceCard>
    );
  return (
    <>
      <OptionGroup
        label={text.symptomChoice}
        options={cycle.symptoms.map(({ symptom, count }) => ({
          value: symptom,
          label: `${symptomNames[symptom]} · ${count}`,
        }))}
        value={total.symptom}
        onChange={setChosenSymptom}
      />
      <DayBars
        title={text.formatSymptomTotal(
          symptomNames[total.symptom],
          total.count,
          cycle.checkinCount,
        )}
        days={cycle.days}
        getBar={({ symptoms, checkinCount }) => {
          const count = symptoms.find(({ symptom }) => symptom === total.symptom)?.count ?? 0;
          return { fraction: count / checkinCount, text: text.formatShare(count, checkinCount) };
        }}
      />
    </>
  );
}

function RatingBars({ cycle }: { cycle: DoseCycle }): ReactElement {
  const [scale, setScale] = useState<CheckinScale>('mood');
  return (
    <>
      <OptionGroup
        label={text.ratingChoice}
        appearance="segments"
        options={SCALES.map((value) => ({ value, label: scaleNames[value] }))}
        value={scale}
        onChange={setScale}
      />
      <DayBars
        title={text.formatRatingTotal(scaleNames[scale], formatNumber(cycle[scale], 1))}
        days={cycle.days}
        getBar={(day) => ({
          fraction: day[scale] / CHECKIN_RATINGS.length,
          text: text.formatAverage(formatNumber(day[scale], 1), day.checkinCount),
        })}
      />
    </>
  );
}

export function DoseCycleScreen(): ReactElement {
  const { cycle, isLoading } = useDoseCycle();
  return (
    <ScreenLayout title={text.title}>
      {isLoading && <LoadingIndicator />}
      {!isLoading && !cycle && (
        <SurfaceCard>
          <StatusMessage
            icon={trackerIcons.wellbeing}
            color="wellbeing"
            title={text.emptyTitle}
            message={text.formatEmptyMessage(
              MIN_DOSE_CYCLE_CHECKIN_COUNT,
              MIN_DOSE_CYCLE_DOSE_COUNT,
            )}
          />
        </SurfaceCard>
      )}
      {cycle && (
        <>
          <NoticeBanner
            message={text.formatBasis(
              cycle.checkinCount,
              cycle.doseCount,
              DOSE_CYCLE_WINDOW_DAY_COUNT,
            )}
          />
          <SectionTitle>{text.symptoms}</SectionTitle>
          <SymptomBars cycle={cycle} />
          <SectionTitle>{text.ratings}</SectionTitle>
          <RatingBars cycle={cycle} />
        </>
      )}
    </ScreenLayout>
  );
}
