import { isSupplyTracked } from '@cairnwell/core/supply';
import type { ReactElement } from 'react';
import { useToday } from '@/data';
import { LoadingIndicator, Typography } from '@/design';
import {
  describeStockItem,
  formatPackName,
  SupplyStatus,
  useDoseSchedule,
  useStock,
} from '@/features/medication';
import { coachText } from '@/i18n/coach';
import { supplyText } from '@/i18n/supply';
import { FigureText, ItemText } from './FigureText';

const text = coachText.records;

export function StockAnswer(): ReactElement {
  const today = useToday();
  const { schedule, isLoading: isScheduleLoading } = useDoseSchedule();
  const { packs, stock, isLoading } = useStock();
  if (isLoading || isScheduleLoading) return <LoadingIndicator />;
  if (!isSupplyTracked(packs)) return <FigureText title={text.noStock} detail={text.stockHint} />;
  if (!schedule) {
    return (
      <>
        {stock
          .filter(({ status }) => status !== 'finished')
          .map((item) => (
            <ItemText
              key={item.pack.id}
              title={formatPackName(item.pack)}
              detail={describeStockItem(item, today)}
            />
          ))}
        <Typography variant="caption" color="text">
          {text.noPlan}
        </Typography>
      </>
    );
  }
  const spareCount = stock.filter(({ status }) => status === 'unopened').length;
  return (
    <>
      <SupplyStatus stock={stock} schedule={schedule} />
      <Typography>{supplyText.formatSpareCount(schedule.plan.form, spareCount)}</Typography>
    </>
  );
}
