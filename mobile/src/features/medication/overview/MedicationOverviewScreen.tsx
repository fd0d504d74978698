import {
  findCurrentPlan,
  findDoubleDoseIds,
  findNearestPlan,
  getDoseForm,
  listCountedDoses,
  listTreatmentBreaks,
} from '@cairnwell/core/medication';
import { useDeferredValue, type ReactElement } from 'react';
import { useRecords, useToday } from '@/data';
import {
  ActionButton,
  LoadingIndicator,
  NoticeBanner,
  ScreenLayout,
  SectionTitle,
  StatusMessage,
  SurfaceCard,
  VirtualList,
} from '@/design';
import { FutureEntryRows } from '@/features/common';
import { WeightTimelineCard } from '@/features/timeline';
import { trackerNames } from '@/i18n/common';
import { medicationText } from '@/i18n/medication';
import { treatmentText } from '@/i18n/treatment';
import { logDoseAction, resumeAction, setUpPlanAction } from '../medicationActions';
import { medicineFormIcons } from '../medicineFormIcons';
import { NoPlanMessage } from '../NoPlanMessage';
import { ReviewRow } from '../reviews/ReviewRows';
import { SupplySection } from '../supply/SupplySection';
import { DoseRow } from './DoseRow';
import { PlanSection } from './PlanSection';
import { ScheduleCard } from './ScheduleCard';

const text = medicationText.log;

export function MedicationOverviewScreen(): ReactElement {
  const today = useToday();
  const plans = useRecords('medicationPlan').records;
  const { records, isLoading } = useRecords('doseEntry');
  // The chart and the dose rows grow with history, so they render after the cards above them.
  const doses = useDeferredValue(true, false) ? records : [];
  const plan = findCurrentPlan(plans, today);
  const lastBreak = listTreatmentBreaks(plans).at(-1);
  const hasPlan = plan !== undefined || lastBreak !== undefined;
  const restartAction =
    lastBreak?.reason === 'paused'
      ? resumeAction
      : { ...resumeAction, label: treatmentText.restart };
  const startAction = lastBreak ? restartAction : setUpPlanAction;
  const countedDoses = new Set(listCountedDoses(plans, doses));
  const doubleDoseIds = findDoubleDoseIds(plans, doses);
  const lastTakenDose = doses.findLast(({ status }) => status === 'taken');
  const hasDoses = doses.length > 0;

  const header = (
    <>
      {hasPlan ? <ScheduleCard /> : <NoPlanMessage />}
      <FutureEntryRows entity="doseEntry" />
      {lastTakenDose && doubleDoseIds.has(lastTakenDose.id) && (
        <NoticeBanner message={text.doubleNotice} />
      )}
      {hasPlan && (
        <SupplySection form={(plan ?? findNearestPlan(plans, today))?.form ?? 'injection'} />
      )}
      {hasPlan && <PlanSection plans={plans} today={today} />}
      <ReviewRow />
      <NoticeBanner message={medicationText.clinicianBanner} />
      {hasDoses && <WeightTimelineCard />}
      {(hasDoses || plan) && <SectionTitle>{text.title}</SectionTitle>}
    </>
  );
  return (
    <ScreenLayout
      title={trackerNames.medication}
      isScrollable={false}
      footer={<ActionButton {...(plan ? logDoseAction : startAction)} />}
    >
      <VirtualList
        items={[...doses].reverse()}
        getKey={(dose) => dose.id}
        renderItem={(dose) => (
          <DoseRow
            dose={dose}
            medicineForm={getDoseForm(dose, plans)}
            isCounted={countedDoses.has(dose)}
            isDouble={doubleDoseIds.has(dose.id)}
            today={today}
          />
        )}
        header={header}
        footer={isLoading && <LoadingIndicator />}
        emptyContent={
          plan && !isLoading && records.length === 0 ? (
            <SurfaceCard>
              <StatusMessage
                icon={medicineFormIcons[plan.form]}
                title={text.emptyTitle}
                message={text.emptyMessage}
              />
            </SurfaceCard>
          ) : undefined
        }
      />
    </ScreenLayout>
  );
}
