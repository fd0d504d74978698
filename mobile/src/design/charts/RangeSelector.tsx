import { CHART_RANGES, type ChartRange } from '@cairnwell/core/measurements';
import type { ReactElement } from 'react';
import { chartText } from '@/i18n/charts';
import { OptionGroup } from '../components/OptionGroup';

interface RangeSelectorProps {
  value: ChartRange;
  onChange: (range: ChartRange) => void;
}

export function RangeSelector({ value, onChange }: RangeSelectorProps): ReactElement {
  return (
    <OptionGroup
      label={chartText.range}
      appearance="segments"
      options={CHART_RANGES.map((range) => ({ value: range, label: chartText.formatRange(range) }))}
      value={value}
      onChange={onChange}
    />
  );
}
