import type { MedicineForm } from '@cairnwell/core/entities';
import { calculateSpend, formatPrice, isSupplyTracked } from '@cairnwell/core/supply';
import { router } from 'expo-router';
import Package from 'lucide-react-native/icons/package';
import type { ReactElement } from 'react';
import { LoadingIndicator, MenuRow, RowGroup } from '@/design';
import { joinDetails } from '@/i18n/common';
import { supplyText as text } from '@/i18n/supply';
import { openPackEditor } from '../medicationActions';
import { useDoseSchedule } from '../useDoseSchedule';
import { SupplyCard } from './SupplyCard';
import { useStock } from './useStock';

/** The pen or pack in use and the way to the others, or the offer to track one. */
export function SupplySection({ form }: { form: MedicineForm }): ReactElement {
  const { schedule } = useDoseSchedule();
  const { packs, stock, isLoading } = useStock();
  if (isLoading) return <LoadingIndicator />;
  const isTracked = isSupplyTracked(packs);
  const spareCount = stock.filter(({ status }) => status === 'unopened').length;
  const { totalPence, pricedCount } = calculateSpend(packs);
  return (
    <>
      {schedule && isTracked && <SupplyCard stock={stock} schedule={schedule} />}
      <RowGroup>
        {schedule && !isTracked && (
          <MenuRow
            icon={Package}
            color="medication"
            title={text.formatTrack(form)}
            subtitle={text.trackHint}
            onPress={() => openPackEditor()}
          />
        )}
        {packs.length > 0 && (
          <MenuRow
            icon={Package}
            color="medication"
            title={text.stock}
            subtitle={joinDetails(
              text.formatSpareCount(form, spareCount),
              pricedCount > 0 && text.formatSpent(formatPrice(totalPence)),
            )}
            onPress={() => router.navigate('/medication/stock')}
          />
        )}
      </RowGroup>
    </>
  );
}
