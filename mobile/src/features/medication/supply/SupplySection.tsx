import type { MedicationPlan } from '@cairnwell/core/entities';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { LoadingIndicator, MenuRow, RowGroup } from '@/design';
import { supplyText } from '@/i18n/supply';
import { openPackEditor } from '../medicationActions';
import { useDoseSchedule } from '../useDoseSchedule';
import { SupplyCard } from './SupplyCard';
import { usePack } from './usePack';

/** The current pen or pack, or the offer to track one. */
export function SupplySection({ plan }: { plan: MedicationPlan }): ReactElement {
  const { schedule } = useDoseSchedule();
  const packState = usePack(plan.drugName);
  if (!packState) {
    return (
      <RowGroup>
        <MenuRow
          icon={Package}
          color="medication"
          title={supplyText.formatTrack(plan.form)}
          subtitle={supplyText.trackHint}
          onPress={openPackEditor}
        />
      </RowGroup>
    );
  }
  if (!schedule || packState.isLoading) return <LoadingIndicator />;
  return <SupplyCard packState={packState} schedule={schedule} />;
}
