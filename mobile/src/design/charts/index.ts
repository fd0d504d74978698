export {
  toChartTimestamp,
  type ChartBand,
  type ChartDescription,
  type ChartMarker,
  type ChartSeries,
  type ValueAxisFormat,
} from './chartData';
export { ChartHeadline } from './ChartHeadline';
export { ColumnChart } from './ColumnChart';
export { EmptyRangeMessage } from './EmptyRangeMessage';
export { RangeSelector } from './RangeSelector';
export { renderChartSvg } from './renderChartSvg';
export { Sparkline } from './Sparkline';
export { TimeSeriesChart, type TimeSeriesChartProps } from './TimeSeriesChart';
export { DECIMAL_AXIS_STEPS } from './valueAxis';
