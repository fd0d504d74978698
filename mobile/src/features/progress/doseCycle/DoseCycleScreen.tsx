import { formatNumber } from '@cairnwell/core/numbers';
import {
  DOSE_CYCLE_WINDOW_DAY_COUNT,
  MIN_DOSE_CYCLE_DAY_COUNT,
  MIN_DOSE_CYCLE_DOSE_COUNT,
  type DoseCycle,
} from '@cairnwell/core/progress';
import {
  averageRating,
  CHECKIN_RATINGS,
  CHECKIN_SCALES,
  countSymptomDays,
  getSymptomKey,
  type CheckinScale,
} from '@cairnwell/core/wellbeing';
import { sumBy } from 'es-toolkit/math/sumBy';
import { useState, type ReactElement } from 'react';
import { useRecords, useToday } from '@/data';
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
import { ChipScroller } from '@/features/common';
import { HelpLinks } from '@/features/wellbeing';
import { doseCycleText as text } from '@/i18n/doseCycle';
import { formatSymptomName, scaleNames } from '@/i18n/wellbeing';
import { DayBars } from './DayBars';
import { listGroupings, type NamedDayGroup } from './groupings';
import { useDoseCycle } from './useDoseCycle';

interface BarsProps {
  groups: readonly NamedDayGroup[];
}

function SymptomBars({ groups }: BarsProps): ReactElement {
  const customSymptoms = useRecords('customSymptom').records;
  const [chosenKey, setChosenKey] = useState<string>();
  const counts = countSymptomDays(groups.flatMap(({ symptoms }) => symptoms));
  const total = counts.find((count) => getSymptomKey(count) === chosenKey) ?? counts[0];
  if (!total)
    return (
      <SurfaceCard>
        <Typography>{text.noSymptoms}</Typography>
      </SurfaceCard>
    );
  const key = getSymptomKey(total);
  return (
    <>
      <ChipScroller
        label={text.symptomChoice}
        values={counts.map(getSymptomKey)}
        names={Object.fromEntries(
          counts.map((count) => [
            getSymptomKey(count),
            `${formatSymptomName(count, customSymptoms)} · ${count.dayCount}`,
          ]),
        )}
        selectedValue={key}
        onChange={setChosenKey}
      />
      <DayBars
        title={text.formatSymptomTotal(
          formatSymptomName(total, customSymptoms),
          total.dayCount,
          sumBy(groups, ({ dayCount }) => dayCount),
        )}
        groups={groups}
        getBar={({ symptoms, dayCount }) => {
          const count = symptoms.filter((symptom) => getSymptomKey(symptom) === key).length;
          return { fraction: count / dayCount, text: text.formatShare(count, dayCount) };
        }}
      />
    </>
  );
}

function RatingBars({ groups }: BarsProps): ReactElement {
  const allCheckins = groups.flatMap(({ checkins }) => checkins);
  const [scale, setScale] = useState<CheckinScale>(
    averageRating(allCheckins, 'appetite') ? 'appetite' : 'mood',
  );
  const total = averageRating(allCheckins, scale);
  return (
    <>
      <OptionGroup
        label={text.ratingChoice}
        appearance="segments"
        options={CHECKIN_SCALES.map((value) => ({ value, label: scaleNames[value] }))}
        value={scale}
        onChange={setScale}
      />
      {total ? (
        <DayBars
          title={text.formatRatingTotal(scaleNames[scale], formatNumber(total.average, 1))}
          groups={groups}
          getBar={({ checkins }) => {
            const rating = averageRating(checkins, scale);
            if (!rating) return { fraction: 0, text: text.notRated };
            return {
              fraction: rating.average / CHECKIN_RATINGS.length,
              text: text.formatAverage(formatNumber(rating.average, 1), rating.checkinCount),
            };
          }}
        />
      ) : (
        <SurfaceCard>
          <Typography>{text.formatNoRatings(scaleNames[scale])}</Typography>
        </SurfaceCard>
      )}
    </>
  );
}

function DoseCycleContent({ cycle }: { cycle: DoseCycle }): ReactElement {
  const groupings = listGroupings(cycle, useToday());
  const [chosenLabel, setChosenLabel] = useState<string>();
  const grouping = groupings.find(({ label }) => label === chosenLabel) ?? groupings[0];
  const groups = grouping?.groups ?? [];
  return (
    <>
      <NoticeBanner
        message={text.formatBasis(
          cycle.loggedDayCount,
          cycle.doseCount,
          DOSE_CYCLE_WINDOW_DAY_COUNT,
        )}
      />
      {groupings.length > 1 && (
        <OptionGroup
          label={text.groupingChoice}
          appearance="segments"
          options={groupings.map(({ label }) => ({ value: label, label }))}
          value={grouping?.label}
          onChange={setChosenLabel}
        />
      )}
      <SectionTitle>{text.symptoms}</SectionTitle>
      <SymptomBars groups={groups} />
      <SectionTitle>{text.ratings}</SectionTitle>
      <RatingBars groups={groups} />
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
            message={text.formatEmptyMessage(MIN_DOSE_CYCLE_DAY_COUNT, MIN_DOSE_CYCLE_DOSE_COUNT)}
          />
        </SurfaceCard>
      )}
      {cycle && <DoseCycleContent cycle={cycle} />}
      <HelpLinks />
    </ScreenLayout>
  );
}
