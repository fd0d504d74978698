import { calculateTrend, getReadingValue } from '@cairnwell/core/measurements';
import type { SummaryRange } from '@cairnwell/core/progress';
import type { ReactElement } from 'react';
import { useProfile, useToday } from '@/data';
import { LoadingIndicator } from '@/design';
import { Sparkline } from '@/design/charts';
import { describeWeight, describeWeightChange } from './describeFigures';
import { FigureText } from './FigureText';
import { useWeightChange } from './useWeightChange';

interface WeightAnswerProps {
  range: SummaryRange;
  /** States the last weight in `range` in place of the change. */
  showsLatest?: boolean;
}

export function WeightAnswer({ range, showsLatest }: WeightAnswerProps): ReactElement {
  const { weightUnit } = useProfile();
  const today = useToday();
  const { change, isLoading } = useWeightChange(range);
  if (isLoading) return <LoadingIndicator />;
  const figure =
    change && showsLatest
      ? describeWeight(change.endReading, weightUnit, today)
      : describeWeightChange(change, range, weightUnit, today);
  const points = (change?.readings ?? []).map((reading) => ({
    timestamp: reading.measuredAt,
    value: getReadingValue(reading),
  }));
  return (
    <>
      <FigureText {...figure} />
      <Sparkline points={calculateTrend(points)} />
    </>
  );
}
