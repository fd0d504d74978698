import { findCurrentPlan, findDoubleDoseIds, getDoseForm } from '@cairnwell/core/medication';
import type { ReactElement } from 'react';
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
import { logDoseAction, setUpPlanAction } from '../medicationActions';
import { medicineFormIcons } from '../medicineFormIcons';
import { NoPlanMessage } from '../NoPlanMessage';
import { SupplySection } from '../supply/SupplySection';
import { DoseRow } from './DoseRow';
import { PlanCard } from './PlanCard';
import { ScheduleCard } from './ScheduleCard';

const text = medicationText.log;

export function MedicationOverviewScreen(): ReactElement {
  const today = useToday();
  const plans = useRecords('medicationPlan').records;
  const { records: doses, isLoading } = useRecords('doseEntry');
  const plan = findCurrentPlan(plans, today);
  const doubleDoseIds = findDoubleDoseIds(plans, doses);
  const lastTakenDose = doses.findLast(({ status }) => status === 'taken');
  const hasDoses = doses.length > 0;

  const header = (
    <>
      {plan ? <ScheduleCard /> : <NoPlanMessage />}
      <FutureEntryRows entity="doseEntry" />
      {lastTakenDose && doubleDoseIds.has(lastTakenDose.id) && (
        <NoticeBanner message={text.doubleNotice} />
      )}
      {plan && <SupplySection plan={plan} />}
      {plan && <PlanCard plan={plan} today={today} />}
      <NoticeBanner message={medicationText.clinicianBanner} />
      {hasDoses && <WeightTimelineCard />}
      {(hasDoses || plan) && <SectionTitle>{text.title}</SectionTitle>}
    </>
  );
  return (
    <ScreenLayout
      title={trackerNames.medication}
      isScrollable={false}
      footer={<ActionButton {...(plan ? logDoseAction : setUpPlanAction)} />}
    >
      <VirtualList
        items={[...doses].reverse()}
        getKey={(dose) => dose.id}
        renderItem={(dose) => (
          <DoseRow
            dose={dose}
            medicineForm={getDoseForm(dose, plans)}
            isDouble={doubleDoseIds.has(dose.id)}
            today={today}
          />
        )}
        header={header}
        footer={isLoading && <LoadingIndicator />}
        emptyContent={
          plan && !isLoading ? (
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
