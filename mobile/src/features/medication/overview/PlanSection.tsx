import type { MedicationPlan } from '@cairnwell/core/entities';
import { findCurrentPlan, listTreatmentBreaks, stopTreatment } from '@cairnwell/core/medication';
import type { LocalDate } from '@cairnwell/core/time';
import { router } from 'expo-router';
import CalendarRange from 'lucide-react-native/icons/calendar-range';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useProfile } from '@/data';
import { MenuRow, RowGroup, trackerIcons } from '@/design';
import { useSaveChanges } from '@/features/common';
import { treatmentText as text } from '@/i18n/treatment';
import { maintenanceText } from '@/i18n/weightProgress';
import { StopSheet } from '../plan/StopSheet';
import { toPlanChanges } from '../planChanges';
import { PlanCard } from './PlanCard';

interface PlanSectionProps {
  plans: readonly MedicationPlan[];
  today: LocalDate;
}

export function PlanSection({ plans, today }: PlanSectionProps): ReactElement {
  const saveChanges = useSaveChanges();
  const [isStopping, setIsStopping] = useState(false);
  const plan = findCurrentPlan(plans, today);
  const { enabledFeatures, maintenanceRange } = useProfile();
  const stopReason = plan ? undefined : listTreatmentBreaks(plans).at(-1)?.reason;
  const { action, saved } = text.stop.reasons.finished;
  const finishTreatment = (): Promise<boolean> =>
    saveChanges(toPlanChanges(stopTreatment(plans, today, 'finished')), { message: saved });
  return (
    <>
      {plan && (
        <PlanCard plan={plan} plans={plans} today={today} onStop={() => setIsStopping(true)} />
      )}
      <RowGroup>
        <MenuRow
          title={text.history.title}
          subtitle={text.history.summary}
          icon={CalendarRange}
          color="medication"
          onPress={() => router.navigate('/medication/history')}
        />
        {stopReason === 'paused' && (
          <MenuRow title={action} icon={Flag} color="medication" onPress={finishTreatment} />
        )}
        {stopReason === 'finished' && enabledFeatures.includes('weight') && !maintenanceRange && (
          <MenuRow
            title={maintenanceText.choose}
            subtitle={maintenanceText.chooseHint}
            icon={trackerIcons.weight}
            color="weight"
            onPress={() => router.navigate('/weight/maintenance')}
          />
        )}
      </RowGroup>
      {isStopping && <StopSheet onClose={() => setIsStopping(false)} />}
    </>
  );
}
