export {
  toChartTimestamp,
  type ChartBand,
  type ChartDescription,
  type ChartMarker,
  type ChartSeries,
  type ValueAxisFormat,
} from './chartData';
export { ChartHeadline } from './ChartHeadline';
export { ColumnPreview } from './ColumnPreview';
export { EmptyRangeMessage } from './EmptyRangeMessage';
export { RangeSelector } from './RangeSelector';
export { renderChartSvg } from './renderChartSvg';
export { SelectableColumns, type DescribedColumn } from './SelectableColumns';
export { Sparkline } from './Sparkline';
export { TimeSeriesChart, type TimeSeriesChartProps } from './TimeSeriesChart';
export { DECIMAL_AXIS_STEPS } from './valueAxis';
